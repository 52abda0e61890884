{% macro condition_badge(condition) -%}
  <span class="badge {{ condition }}">{{ t('condition.' ~ condition) }}</span>
{%- endmacro %}

{% macro reading_value(reading) -%}
  {{ localizer.format_decimal(reading.value) }} {{ reading.unit }}
{%- endmacro %}

{% macro photo_range(photos) -%}
  {{ photos[0].number }}{% if photos | length > 1 %}–{{ photos[-1].number }}{% endif %}
{%- endmacro %}

{% macro picture(image, placeholder_text) %}
  {% if image %}
    <img class="picture" src="{{ image.url }}" alt="">
  {% else %}
    <p class="picture placeholder">{{ placeholder_text }}</p>
  {% endif %}
{% endmacro %}

{% macro seal_emblem() %}
  <div class="emblem">
    <svg viewBox="3 3 94 94" fill="none" stroke="#08754E">
      <circle cx="50" cy="50" r="46" stroke-width="1.3"/>
      <path d="{{ hash_ring_path }}" stroke-width="1" stroke-linecap="round"/>
    </svg>
    <img src="asset:mark.svg" alt="">
  </div>
{% endmacro %}
