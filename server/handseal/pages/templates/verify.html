{% extends "base.html" %}

{% block title %}{{ t('verify.title') }}{% endblock %}

{% block head %}
  <script type="module" src="static/verify.js"></script>
{% endblock %}

{% block content %}
  <main>
    <div class="column">
      <section class="verdict" id="introduction">
        <img src="static/mark.svg" alt="" width="88" height="88">
        <h1>{{ t('verify.title') }}</h1>
        <p>{{ t('verify.introduction') }}</p>
        <noscript><p>{{ t('verify.no_script') }}</p></noscript>
      </section>

      <section class="verdict" id="verdict" role="status"></section>

      <section class="picker" id="picker">
        <input class="visually-hidden" type="file" id="file" accept=".pdf,.zip,application/pdf,application/zip">
        <label class="button" for="file">{{ t('verify.choose') }}</label>
        <p><span class="drop-hint">{{ t('verify.drop') }}</span> {{ t('verify.privacy') }}</p>
      </section>

      <div id="details"></div>

      <section id="methods">
        <h2>{{ t('verify.methods') }}</h2>
        <ul class="card">
          {% for method, icon in [("link", "code"), ("pdf", "document"), ("archive", "archive")] %}
            <li class="row with-icon">
              <svg class="icon" aria-hidden="true"><use href="#icon-{{ icon }}"/></svg>
              <div>
                <p class="value">{{ t('verify.method_' ~ method) }}</p>
                <p class="secondary">{{ t('verify.method_' ~ method ~ '_detail') }}</p>
              </div>
            </li>
          {% endfor %}
        </ul>
      </section>
    </div>

    <div id="contents"></div>
  </main>

  <footer class="column">
    <p>{{ t('verify.limits') }}</p>
    <p>{{ t('disclosure.not_legal_advice') }} <a href="seal-keys">{{ t('verify.published_keys') }}</a></p>
  </footer>
{% endblock %}
