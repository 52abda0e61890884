{% from "macros.html" import condition_badge, photo_range, picture, reading_value with context %}

{% macro note(label, text) %}
  <p class="label spaced">{{ label }}</p>
  <p class="note">{{ text }}</p>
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
          {{ picture(image, t('photo.unavailable')) }}
          <div class="photo-entries">
            <p class="label">{{ t('photo.position', number=photo.number, total=manifest.photos | length) }} · {{ record.zone }}</p>
            {% if record.condition %}{{ condition_badge(record.condition) }}{% endif %}
            <h2 class="{{ 'bookmarked' if loop.first }}">{{ record.label }}</h2>
            {% if record.reading and record.reading.value %}
              <p class="label spaced">{{ t('item.reading') }}</p>
              <p class="strong">{{ reading_value(record.reading) }}</p>
            {% endif %}
            {% if record.reading and record.reading.serial_number %}
              <p class="secondary">{{ t('item.serial_number', number=record.reading.serial_number) }}</p>
            {% endif %}
            {% if record.note and not is_note_long %}{{ note(t('item.note'), record.note) }}{% endif %}
          </div>
          <div class="photo-facts">
            <p class="label spaced">{{ t('photo.captured') }}</p>
            <p class="strong">{{ localizer.format_timestamp(photo.record.captured_at) }}</p>
            <p class="label spaced">{{ t('photo.received') }}</p>
            <p class="strong">{{ localizer.format_timestamp(photo.record.server_received_at) }}</p>
            <p class="label spaced">{{ t('photo.reported_location' if location else 'photo.location') }}</p>
            <p class="strong">
              {%- if location -%}
                {{ location.lat }}, {{ location.lng }}
                {%- if location.accuracy_m %} (±{{ location.accuracy_m | float | round(0, "ceil") | int }} m){% endif %}
              {%- else -%}
                {{ t('photo.no_location') }}
              {%- endif -%}
            </p>
          </div>
          <div class="fingerprint">
            <p class="label">{{ t('photo.fingerprint') }}</p>
            <p class="hash">{{ photo.record.sha256 }}</p>
            <p class="label">{{ photo.record.archive_path }}</p>
          </div>
        </article>
        {% if is_note_long %}
          <div class="long-note">{{ note(t('photo.note', number=photo.number), record.note) }}</div>
        {% endif %}
      {% endfor %}
    {% endfor %}
  {% endfor %}
</section>
