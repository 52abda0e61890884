{% from "macros.html" import reading_value, seal_emblem with context %}
{% set max_reading_count = 4 %}
{% set max_finding_count = 3 %}
{% set readings = manifest.items | selectattr("reading") | selectattr("reading.value") | list %}
{% set findings = items | selectattr("is_finding") | selectattr("photos") | list %}
{% set is_right_column_longer = readings | length + findings | length > 4 %}

{% macro row(label, value) %}
  <tr><th>{{ label }}</th><td>{{ value }}</td></tr>
{% endmacro %}

{% macro counts(section, attribute, values) -%}
  {% set comma = joiner(", ") %}
  {% for value in values %}
    {% set count = manifest.items | selectattr(attribute, "eq", value) | list | length %}
    {% if count %}{{ comma() }}{{ t(section ~ '.' ~ value, count=count) }}{% endif %}
  {% endfor %}
{%- endmacro %}

{% macro parties() %}
  {% if file.parties %}
    <h3>{{ t('cover.parties') }}</h3>
    <table class="facts">
      {% for party in file.parties %}{{ row(t('role.' ~ party.role), party.name) }}{% endfor %}
    </table>
  {% endif %}
{% endmacro %}

{% macro page_reference(anchor, text) -%}
  <a href="#{{ anchor }}">{{ text }}&nbsp;{{ page_numbers.get(anchor, 0) }}</a>
{%- endmacro %}

{% macro remainder(count) %}
  {% if count > 0 %}
    <tr><th colspan="2"><a href="#checklist">{{ t('cover.more', count=count) }}</a></th></tr>
  {% endif %}
{% endmacro %}

<div class="seal-block">
  {{ seal_emblem() }}
  <div class="seal-facts">
    <p class="seal-date">{{ t('cover.sealed', date=localizer.format_date(seal.server_timestamp)) }}</p>
    <p class="strong">{{ t('cover.server_clock', time=localizer.format_time(seal.server_timestamp)) }}</p>
    {% if localizer.time_zone.utcoffset(None) %}
      <p class="label">{{ localizer.format_utc_timestamp(seal.server_timestamp) }}</p>
    {% endif %}
    <p class="label spaced">{{ t('cover.file_hash') }}</p>
    <p class="hash">{{ seal.manifest_hash }}</p>
    <p class="label spaced">{{ t('cover.seal', seal_id=seal.seal_id) }}</p>
    <p class="strong">{{ t('cover.algorithm') }}</p>
  </div>
  <a class="qr-code" href="{{ verification_link }}">
    <img src="{{ qr_code_url }}" alt="">
    {{ t('cover.scan') }}
  </a>
  <p class="seal-claim">{{ t('cover.claim') }} {{ page_reference('disclosure', t('cover.see_page')) }}.</p>
</div>

<div class="cover">
  <header>
    <h1 class="{{ 'long' if file.title | length > 30 }}" data-bookmark="{{ t('cover.summary') }}">{{ file.title }}</h1>
    {% if file.asset_description %}<p class="asset">{{ file.asset_description }}</p>{% endif %}
    <p class="subtitle">
      {{ t('file_type.' ~ file.type) }} · {{ t('context.' ~ file.context) }} ·
      {{ t('cover.created', date=localizer.format_date(file.created_at | parse_time), email=file.account_email) }}
    </p>
  </header>

  <div class="cover-photos">
    {% for photo in cover_photos %}
      {% set image = get_image(file.id, photo.record.id, photo.max_side) %}
      {% if image %}<div style="background-image: url({{ image.url }})"></div>{% endif %}
    {% endfor %}
  </div>

  <table class="columns"><tr>
    <td>
      <h3>{{ t('cover.summary') }}</h3>
      <table class="facts">
        {{ row(t('cover.photos'), manifest.photos | length) }}
        {{ row(t('cover.items'), counts('state_count', 'state', ['done', 'skipped'])) }}
        {% if manifest.items | selectattr("condition") | list %}
          {{ row(t('cover.conditions'), counts('condition_count', 'condition', ['good', 'worn', 'damaged'])) }}
        {% endif %}
        {% set last_received_at = manifest.photos | map(attribute="server_received_at") | max %}
        {{ row(t('cover.received_by'), localizer.format_timestamp(last_received_at)) }}
        {% set located_count = manifest.photos | selectattr("location") | list | length %}
        {{ row(t('photo.location'), t('cover.located', count=located_count) if located_count else t('photo.no_location')) }}
        {% if file.note %}{{ row(t('cover.reference'), file.note) }}{% endif %}
      </table>
      {% if is_right_column_longer %}{{ parties() }}{% endif %}
    </td>
    <td class="gutter"></td>
    <td>
      {% if not is_right_column_longer %}{{ parties() }}{% endif %}
      {% if readings %}
        <h3>{{ t('cover.readings') }}</h3>
        <table class="facts short-values">
          {% for item in readings[:max_reading_count] %}{{ row(item.label, reading_value(item.reading)) }}{% endfor %}
          {{ remainder(readings | length - max_reading_count) }}
        </table>
      {% endif %}
      <h3>{{ t('cover.findings') }}</h3>
      <table class="facts short-values">
        {% for item in findings[:max_finding_count] %}
          <tr>
            <th>{{ item.record.zone }} · {{ item.record.label }}</th>
            <td>{{ page_reference('photo-' ~ item.photos[0].number, t('report.page')) }}</td>
          </tr>
        {% else %}
          <tr><th colspan="2">{{ t('cover.no_findings') }}</th></tr>
        {% endfor %}
        {{ remainder(findings | length - max_finding_count) }}
      </table>
    </td>
  </tr></table>
</div>
