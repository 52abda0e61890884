<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ t('verify.title') }} · Handseal</title>
  <link rel="icon" href="verify/mark-small.svg">
  <link rel="stylesheet" href="verify/page.css">
  <link rel="stylesheet" href="verify/result.css">
  <script type="application/json" id="catalog">{{ catalog | tojson }}</script>
  <script type="module" src="verify/main.js"></script>
</head>
<body>
  <svg class="icon-definitions" aria-hidden="true">
    <symbol id="icon-check" viewBox="0 0 24 24"><path d="M5 12.8l4.6 4.6L19 6.6"/></symbol>
    <symbol id="icon-cross" viewBox="0 0 24 24"><path d="M6.5 6.5l11 11m0-11l-11 11"/></symbol>
    <symbol id="icon-minus" viewBox="0 0 24 24"><path d="M6.5 12h11"/></symbol>
    <symbol id="icon-alert" viewBox="0 0 24 24"><path d="M12 5v8.5M12 18.5v.1"/></symbol>
    <symbol id="icon-code" viewBox="0 0 24 24"><path d="M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h2v2M20 14v.1M14 20v.1M18 18h2v2h-2z"/></symbol>
    <symbol id="icon-document" viewBox="0 0 24 24"><path d="M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zM14 3v5h5M9 13h6M9 17h4"/></symbol>
    <symbol id="icon-archive" viewBox="0 0 24 24"><path d="M3 4h18v4H3zM5 8v10a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8M10 12h4"/></symbol>
  </svg>

  <header class="site-header">
    <a class="brand" href="verify?lang={{ language }}"><img src="verify/mark-small.svg" alt="" width="28" height="28">Handseal</a>
    <nav aria-label="{{ t('verify.language') }}">
      {% for code, name in language_names.items() %}
        <a href="verify?lang={{ code }}" lang="{{ code }}" hreflang="{{ code }}" title="{{ name }}" {% if code == language %}aria-current="true"{% endif %}>{{ code | upper }}</a>
      {% endfor %}
    </nav>
  </header>

  <main>
    <div class="column">
      <section class="verdict" id="introduction">
        <img src="verify/mark.svg" alt="" width="88" height="88">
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
</body>
</html>
