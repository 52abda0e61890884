{% from "macros.html" import condition_badge, photo_range, reading_value with context %}
<section id="checklist">
  <h1>{{ t('checklist.title') }}</h1>
  <table class="checklist">
    <thead>
      <tr>
        <th class="item-column">{{ t('checklist.item') }}</th>
        <th class="condition-column">{{ t('checklist.condition') }}</th>
        <th>{{ t('checklist.entries') }}</th>
        <th class="photos-column">{{ t('checklist.photo_numbers') }}</th>
      </tr>
    </thead>
    <tbody>
      {% for zone in zones %}
        <tr class="zone"><th colspan="4">{{ zone.name }}</th></tr>
        {% for item in zone.items %}
          {% set record = item.record %}
          <tr>
            <td>{{ record.label }}</td>
            <td>{% if record.condition %}{{ condition_badge(record.condition) }}{% endif %}</td>
            <td>
              {% if record.state == "skipped" %}<p class="secondary">{{ t('item.skipped', reason=record.skip_reason) }}</p>{% endif %}
              {% if record.reading and record.reading.value %}<p class="strong">{{ reading_value(record.reading) }}</p>{% endif %}
              {% if record.reading and record.reading.serial_number %}
                <p class="secondary">{{ t('item.serial_number', number=record.reading.serial_number) }}</p>
              {% endif %}
              {% if record.note %}<p class="note">{{ record.note }}</p>{% endif %}
            </td>
            <td class="photos-column">
              {% if item.photos %}<a href="#photo-{{ item.photos[0].number }}">{{ photo_range(item.photos) }}</a>{% else %}–{% endif %}
            </td>
          </tr>
        {% endfor %}
      {% endfor %}
    </tbody>
  </table>
  <p class="footnote">{{ t('report.not_assessed') }}</p>
</section>
