{% from "macros.html" import condition_badge, photo_range, picture, reading_value with context %}

{# Labels are bare text with no trailing space, because each element and each space costs time for every photo. #}
{% macro fact(label, value, class="value") %}{{ label }}<p class="{{ class }}">{{ value }}</p>{% endmacro %}

{% macro position(location) -%}
  {{ location.lat }}, {{ location.lng }}
  {%- if location.accuracy_m %} (±{{ location.accuracy_m | float | round(0, "ceil") | int }} m){% endif %}
{%- endmacro %}

{% macro fingerprint(record) %}
  <div class="fingerprint label">{{ fact(t('photo.fingerprint'), record.sha256, "hash") }}{{ record.archive_path }}</div>
{% endmacro %}

<section class="photos">
  {% for zone in zones if zone.photos %}
    {% set zone_photos = zone.photos %}
    {% for item in zone.items %}
      {% set record = item.record %}
      {% for photo in item.photos %}
        {% set image = get_image(file.id, photo.record.id, photo.max_side) %}
        {% set location = photo.record.location %}
        {% set layout = "large" if image and item.is_finding else "landscape" if image and image.is_landscape else "portrait" %}
        {% set is_note_long = record.note and (record.note | wordwrap(45)).splitlines() | length > 5 %}
        <article class="photo {{ layout }}" id="photo-{{ photo.number }}">
          {% if photo is sameas zone_photos[0] %}
            <header class="zone-header">
              <p>{{ t('photo.range', count=zone_photos | length, numbers=photo_range(zone_photos)) }}</p>
              <h1>{{ zone.name }}</h1>
            </header>
          {% endif %}
          <div class="frame">{{ picture(image, t('photo.unavailable')) }}</div>
          <div class="caption label">
            <div class="photo-entries">
              <p>{{ t('photo.position', number=photo.number, total=manifest.photos | length) }} · {{ record.zone }}</p>
              {% if record.condition %}{{ condition_badge(record.condition) }}{% endif %}
              <h2 class="{{ 'bookmarked' if loop.first }}">{{ record.label }}</h2>
              {% if record.reading and record.reading.value %}{{ fact(t('item.reading'), reading_value(record.reading)) }}{% endif %}
              {% if record.reading and record.reading.serial_number %}{{ fact(t('photo.serial_number'), record.reading.serial_number) }}{% endif %}
              {% if record.note and not is_note_long %}{{ fact(t('item.note'), record.note, "value note") }}{% endif %}
            </div>
            <div class="photo-facts">
              {{ fact(t('photo.captured'), localizer.format_timestamp(photo.record.captured_at | parse_time)) }}
              {{ fact(t('photo.received'), localizer.format_timestamp(photo.record.server_received_at)) }}
              {% if location %}
                {{ fact(t('photo.reported_location'), position(location)) }}
              {% else %}
                {{ fact(t('photo.location'), t('photo.no_location')) }}
              {% endif %}
            </div>
            {% if layout == "portrait" %}{{ fingerprint(photo.record) }}{% endif %}
          </div>
          {% if layout != "portrait" %}{{ fingerprint(photo.record) }}{% endif %}
        </article>
        {% if is_note_long %}
          <p class="label long-note-label">{{ t('photo.note', number=photo.number) }}</p>
          <p class="note long-note">{{ record.note }}</p>
        {% endif %}
      {% endfor %}
    {% endfor %}
  {% endfor %}
</section>
