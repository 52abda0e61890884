{% from "macros.html" import condition_badge, photo_range, picture, reading_value with context %}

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
          {# Labels are bare text, because each element costs the renderer time and memory for every photo. #}
          <div class="photo-entries label">
            {% if record.condition %}{{ condition_badge(record.condition) }}{% endif %}
            {{ t('photo.position', number=photo.number, total=manifest.photos | length) }} · {{ record.zone }}
            <h2 class="{{ 'bookmarked' if loop.first }}">{{ record.label }}</h2>
            {% if record.reading and record.reading.value %}
              {{ t('item.reading') }}
              <p class="value">{{ reading_value(record.reading) }}</p>
            {% endif %}
            {% if record.reading and record.reading.serial_number %}
              {{ t('photo.serial_number') }}
              <p class="value">{{ record.reading.serial_number }}</p>
            {% endif %}
            {% if record.note and not is_note_long %}
              {{ t('item.note') }}
              <p class="value note">{{ record.note }}</p>
            {% endif %}
          </div>
          <div class="photo-facts label">
            {{ t('photo.captured') }}
            <p class="value">{{ localizer.format_timestamp(photo.record.captured_at | parse_time) }}</p>
            {{ t('photo.received') }}
            <p class="value">{{ localizer.format_timestamp(photo.record.server_received_at) }}</p>
            {{ t('photo.reported_location' if location else 'photo.location') }}
            <p class="value">
              {%- if location -%}
                {{ location.lat }}, {{ location.lng }}
                {%- if location.accuracy_m %} (±{{ location.accuracy_m | float | round(0, "ceil") | int }} m){% endif %}
              {%- else -%}
                {{ t('photo.no_location') }}
              {%- endif -%}
            </p>
          </div>
          <div class="fingerprint label">
            {{ t('photo.fingerprint') }}
            <p class="hash">{{ photo.record.sha256 }}</p>
            {{ photo.record.archive_path }}
          </div>
        </article>
        {% if is_note_long %}
          <p class="label long-note-label">{{ t('photo.note', number=photo.number) }}</p>
          <p class="note long-note">{{ record.note }}</p>
        {% endif %}
      {% endfor %}
    {% endfor %}
  {% endfor %}
</section>
