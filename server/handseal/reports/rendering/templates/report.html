<!doctype html>
<html lang="{{ file.language }}">
<head>
  <meta charset="utf-8">
  <title>{{ file.title }}</title>
  <meta name="generator" content="Handseal">
  <meta name="description" content="{{ t('report.name') }}">
  <meta name="dcterms.created" content="{{ seal.server_timestamp.isoformat(timespec='seconds') }}">
  <style>
    @page {
      @bottom-left { content: "{{ t('report.file_hash') }} {{ seal.manifest_hash }}"; }
      @bottom-right { content: "{{ t('report.page') }} " counter(page) " {{ t('report.of') }} " {% if is_cover_only %}"{{ page_count }}"{% else %}counter(pages){% endif %}; }
    }
    @page :first {
      @top-right { content: "{{ t('report.name') }}"; }
    }
  </style>
</head>
<body>
  {% include "cover.html" %}
  {% if not is_cover_only %}
    {% include "checklist.html" %}
    {% include "photos.html" %}
    {% if manifest.baseline %}{% include "comparison.html" %}{% endif %}
    {% if manifest.acknowledgements %}{% include "acknowledgements.html" %}{% endif %}
    {% include "disclosure.html" %}
  {% endif %}
</body>
</html>
