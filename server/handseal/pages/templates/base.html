<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · Handseal</title>
  <link rel="icon" href="static/mark-small.svg">
  <link rel="stylesheet" href="static/page.css">
  <link rel="stylesheet" href="static/result.css">
  <script type="application/json" id="catalog">{{ catalog | tojson }}</script>
  {% block head %}{% endblock %}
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
    <symbol id="icon-person" viewBox="0 0 24 24"><path d="M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4.5 20c.8-3.3 3.8-5 7.5-5s6.7 1.7 7.5 5z"/></symbol>
    <symbol id="icon-credit" viewBox="0 0 24 24"><path d="M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3 10h18M7 15h3"/></symbol>
  </svg>

  <header class="site-header">
    <a class="brand" href="{{ page_name }}?lang={{ language }}"><img src="static/mark-small.svg" alt="" width="28" height="28">Handseal</a>
    <nav aria-label="{{ t('verify.language') }}">
      {% for code, name in language_names.items() %}
        <a href="{{ page_name }}?lang={{ code }}" lang="{{ code }}" hreflang="{{ code }}" title="{{ name }}" {% if code == language %}aria-current="true"{% endif %}>{{ code | upper }}</a>
      {% endfor %}
    </nav>
  </header>

  {% block content %}{% endblock %}
</body>
</html>
