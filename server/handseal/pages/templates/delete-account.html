{% extends "base.html" %}

{% block title %}{{ t('deletion.title') }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="static/delete-account.css">
  <script type="module" src="static/delete-account.js"></script>
{% endblock %}

{% block content %}
  <main class="column">
    <div id="request">
      <section class="introduction">
        <h1>{{ t('deletion.title') }}</h1>
        <p>{{ t('deletion.introduction') }}</p>
        <noscript><p>{{ t('deletion.no_script') }}</p></noscript>
      </section>

      <h2>{{ t('deletion.losses') }}</h2>
      <ul class="card losses">
        {% for loss, icon in [("account", "person"), ("files", "document"), ("credits", "credit")] %}
          <li class="row with-icon">
            <svg class="icon" aria-hidden="true"><use href="#icon-{{ icon }}"/></svg>
            {{ t('deletion.loss_' ~ loss) }}
          </li>
        {% endfor %}
      </ul>

      <div class="export-notice with-icon">
        <svg class="icon" aria-hidden="true"><use href="#icon-archive"/></svg>
        <div>
          <p class="value">{{ t('deletion.export') }}</p>
          <p class="note">{{ t('deletion.export_detail') }}</p>
        </div>
      </div>

      <form id="email-form" novalidate>
        <label class="field">
          <span class="label">{{ t('deletion.email') }}</span>
          <input id="email" type="text" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" enterkeyhint="send" placeholder="name@example.com" aria-describedby="email-error">
        </label>
        <p class="field-error" id="email-error" role="alert"></p>
        <button class="button">{{ t('deletion.send_code') }}</button>
      </form>

      <form id="code-form" novalidate hidden>
        <h3>{{ t('deletion.code_title') }}</h3>
        <p class="secondary" id="code-instruction"></p>
        <label class="field">
          <span class="label">{{ t('deletion.code') }}</span>
          <input id="code" type="text" inputmode="numeric" autocomplete="one-time-code" aria-describedby="code-instruction code-error">
        </label>
        <p class="field-error" id="code-error" role="alert"></p>
        <button class="button destructive-button">{{ t('deletion.confirm') }}</button>
        <div class="text-buttons">
          <button type="button" id="resend">{{ t('deletion.resend') }}</button>
          <button type="button" id="change-email">{{ t('deletion.change_email') }}</button>
        </div>
        <p class="secondary" id="resend-status" role="status"></p>
      </form>
    </div>

    <section class="verdict neutral" id="result" hidden>
      <div class="verdict-icon"><svg class="icon" aria-hidden="true"><use href="#icon-check"/></svg></div>
      <h1 id="result-title" tabindex="-1">{{ t('deletion.done') }}</h1>
      <p>{{ t('deletion.done_detail') }}</p>
    </section>
  </main>

  <footer class="column">
    <p>{{ t('deletion.retention') }}</p>
  </footer>
{% endblock %}
