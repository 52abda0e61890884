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
      @bottom-right { content: "{{ t('report.page') }} " counter(page) " {{ t('report.of') }} " counter(pages); }
    }
    @page :first {
      @top-right { content: "{{ t('report.name') }}"; }
    }
  </style>
</head>
<body>
  {% include "cover.html" %}
  {% include "checklist.html" %}
  {% include "photos.html" %}
  {% if manifest.baseline %}{% include "comparison.html" %}{% endif %}
  {% if manifest.acknowledgements %}{% include "acknowledgements.html" %}{% endif %}
  {% include "disclosure.html" %}
</body>
</html>
