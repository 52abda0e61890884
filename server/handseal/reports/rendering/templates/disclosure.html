{% from "macros.html" import seal_emblem with context %}
<section id="disclosure">
  <h1 data-bookmark="{{ t('disclosure.title').split() | join(' ') }}">{{ t('disclosure.title') }}</h1>

  <div class="claims proven">
    <h2>{{ t('disclosure.proves') }}</h2>
    <div class="claim">
      <p class="strong">{{ t('disclosure.unchanged', time=localizer.format_utc_timestamp(seal.server_timestamp)) }}</p>
      <p class="secondary">{{ t('disclosure.unchanged_detail') }}</p>
    </div>
  </div>

  <div class="claims">
    <h2>{{ t('disclosure.does_not_prove') }}</h2>
    {% for claim in ["when", "where", "who", "truth"] %}
      <div class="claim">
        <p class="strong">{{ t('disclosure.' ~ claim) }}</p>
        <p class="secondary">{{ t('disclosure.' ~ claim ~ '_detail') }}</p>
      </div>
    {% endfor %}
  </div>

  <h2 class="steps-title">{{ t('disclosure.check') }}</h2>
  <table class="columns steps"><tr>
    {% for step in ["check_pdf", "get_originals", "check_archive"] %}
      {% if not loop.first %}<td class="gutter"></td>{% endif %}
      <td>
        <p class="step-number">{{ loop.index }}</p>
        <p class="strong">{{ t('disclosure.' ~ step) }}</p>
        <p class="secondary">{{ t('disclosure.' ~ step ~ '_detail') }}</p>
        {% if loop.first %}<a href="{{ verification_link }}">{{ verify_page_url.removeprefix("https://") }}</a>{% endif %}
      </td>
    {% endfor %}
  </tr></table>

  <p class="legal-notice"><b>{{ t('disclosure.not_legal_advice') }}</b> {{ t('disclosure.not_legal_advice_detail') }}</p>

  <div class="signature-block">
    {{ seal_emblem() }}
    <p class="label">{{ t('disclosure.seal_id') }}</p>
    <p class="strong">{{ seal.seal_id }}</p>
    <p class="label spaced">{{ t('disclosure.signature', key_id=seal.key_id) }}</p>
    <p class="hash">{{ signature }}</p>
  </div>
</section>
