<section>
  <h1>{{ t('acknowledgement.title') }}</h1>
  <p class="introduction">{{ t('acknowledgement.introduction') }}</p>
  {% for acknowledgement in manifest.acknowledgements %}
    <article class="acknowledgement">
      <div class="signature">
        {% if acknowledgement.signature_svg_path %}
          <svg viewBox="0 0 600 240" fill="none" stroke="#111113" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
            <path d="{{ acknowledgement.signature_svg_path }}"/>
          </svg>
        {% else %}
          {{ t('acknowledgement.no_signature') }}
        {% endif %}
      </div>
      <p class="label">{{ t('role.' ~ acknowledgement.role) }}</p>
      <h2>{{ acknowledgement.name }}</h2>
      <p class="strong outcome-{{ acknowledgement.outcome }}">{{ t('outcome.' ~ acknowledgement.outcome) }}</p>
      <p class="label spaced">{{ t('acknowledgement.recorded') }}</p>
      <p class="strong">{{ localizer.format_timestamp(acknowledgement.recorded_at | parse_time) }}</p>
      <p class="secondary">{{ t('acknowledgement.coverage', count=acknowledgement.photo_count) }}</p>
      {% if acknowledgement.remarks %}
        <p class="label remarks-label">{{ t('acknowledgement.remarks') }}</p>
        <p class="note">{{ acknowledgement.remarks }}</p>
      {% endif %}
    </article>
  {% endfor %}
</section>
