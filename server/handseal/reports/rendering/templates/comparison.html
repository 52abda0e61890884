{% from "macros.html" import picture, reading_value with context %}
{% set baseline = manifest.baseline %}

{% macro seal_card(title, seal) %}
  <td class="seal-card">
    <p class="strong">{{ title }}</p>
    <p class="label">{{ t('cover.sealed', date=localizer.format_timestamp(seal.server_timestamp)) }}</p>
    <p class="label">{{ t('cover.seal', seal_id=seal.seal_id) }}</p>
  </td>
{% endmacro %}

{% macro entries(record) %}
  {% if record.condition %}<p class="strong text-{{ record.condition }}">{{ t('condition.' ~ record.condition) }}</p>{% endif %}
  {% if record.reading and record.reading.value %}<p class="strong">{{ reading_value(record.reading) }}</p>{% endif %}
  {% if record.state == "skipped" %}<p class="remark">{{ t('item.skipped', reason=record.skip_reason) }}</p>{% endif %}
  {% if record.note %}<p class="remark note">{{ record.note }}</p>{% endif %}
{% endmacro %}

{% macro difference(comparison) %}
  {% set amount = comparison.reading_difference %}
  {% if comparison.is_meter_replaced %}
    <p class="remark">{{ t('comparison.meter_replaced') }}</p>
  {% elif amount %}
    {% set text = localizer.format_decimal(amount | abs) ~ " " ~ comparison.after.record.reading.unit %}
    <p class="remark difference">{{ t('comparison.more' if amount > 0 else 'comparison.less', amount=text | trim) }}</p>
  {% endif %}
{% endmacro %}

{% macro side(photo, file_id, max_side, context, placeholder_text) %}
  <td>
    {% if photo %}{{ picture(get_image(file_id, photo.id, max_side), placeholder_text) }}{% endif %}
    <p class="label">{{ t('context.' ~ context) }}</p>
    {{ caller() }}
    {% if photo %}
      <p class="label hash-label">SHA-256</p>
      <p class="hash">{{ photo.sha256 }}</p>
    {% endif %}
  </td>
{% endmacro %}

{% macro comparison_group(title, group, layout) %}
  {% if group %}<h2 class="group-title">{{ title }} · {{ group | length }}</h2>{% endif %}
  {% for comparison in group %}
    {% for before_photo, after_photo in comparison.photo_pairs %}
      {% set is_first_pair = loop.first %}
      <article class="pair {{ layout }}">
        <h3>{{ comparison.after.record.zone }} · {{ comparison.after.record.label }}</h3>
        <table class="columns"><tr>
          {% call side(before_photo, baseline.file_id, comparison.baseline_max_side, baseline.context, t('comparison.unavailable')) %}
            {% if not comparison.before %}
              <p class="remark">{{ t('comparison.not_in_baseline') }}</p>
            {% elif is_first_pair %}
              {{ entries(comparison.before) }}
            {% elif not before_photo %}
              <p class="remark">{{ t('comparison.no_further_photo') }}</p>
            {% endif %}
          {% endcall %}
          <td class="gutter"></td>
          {% call side(after_photo and after_photo.record, file.id, after_photo and after_photo.max_side, file.context, t('comparison.unavailable')) %}
            {% if is_first_pair %}
              {{ entries(comparison.after.record) }}
              {{ difference(comparison) }}
            {% elif not after_photo %}
              <p class="remark">{{ t('comparison.no_further_photo') }}</p>
            {% endif %}
          {% endcall %}
        </tr></table>
      </article>
    {% endfor %}
  {% endfor %}
{% endmacro %}

<section class="comparison">
  <h1>{{ t('comparison.title') }}</h1>
  <table class="columns"><tr>
    {{ seal_card(baseline.title, baseline) }}
    <td class="gutter"></td>
    {{ seal_card(file.title, seal) }}
  </tr></table>
  <p class="footnote">{{ t('comparison.baseline_hash') }} <span class="hash">{{ baseline.manifest_hash }}</span></p>
  {{ comparison_group(t('comparison.different'), comparisons | selectattr("is_different") | list, "regular") }}
  {{ comparison_group(t('comparison.not_different'), comparisons | rejectattr("is_different") | list, "compact") }}
  {% set omitted_count = baseline.items | length - comparisons | selectattr("before") | list | length %}
  <p class="footnote">
    {% if omitted_count > 0 %}{{ t('comparison.omitted', count=omitted_count) }}{% endif %}
    {{ t('report.not_assessed') }}
  </p>
</section>
