{# Mail clients need tables and inline styles. Those that keep the style element also get the dark colours. #}
{% set font = "font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;" %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>{{ content.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #000000 !important; }
      .primary { color: #FFFFFF !important; }
      .secondary { color: #A8A8B0 !important; border-color: #36363B !important; }
      .code { background: #1C1C1E !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #FFFFFF;">
  {# The preview line of the inbox. #}
  <div style="display: none; max-height: 0; overflow: hidden;">{{ content.paragraphs | join(" ") }}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding: 40px 20px;">
        <table role="presentation" width="480" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px; table-layout: fixed; text-align: left; overflow-wrap: break-word;">
          <tr>
            <td class="primary" style="{{ font }} padding-bottom: 36px; color: #111113; font-size: 20px; font-weight: 700; line-height: 36px;">
              <img src="cid:{{ logo_content_id }}" alt="" width="36" height="36" style="margin-right: 6px; border-radius: 8px; vertical-align: top;">
              Handseal
            </td>
          </tr>
          <tr>
            <td class="primary" style="{{ font }} padding-bottom: 12px; color: #111113; font-size: 17px; line-height: 25px;">
              <h1 style="margin: 0 0 12px; font-size: 28px; font-weight: 700; letter-spacing: -0.4px; line-height: 34px;">{{ content.heading }}</h1>
              {% for paragraph in content.paragraphs %}
              <p style="margin: 0 0 12px;">{{ paragraph }}</p>
              {% endfor %}
            </td>
          </tr>
          {% if content.code %}
          <tr>
            <td style="padding-bottom: 24px;">
              <div class="code primary" style="padding: 24px 0 24px 8px; border-radius: 20px; background: #F3F3F5; color: #111113; font-family: ui-monospace, Menlo, Consolas, 'Roboto Mono', monospace; font-size: 36px; font-weight: 700; letter-spacing: 8px; line-height: 44px; text-align: center; -webkit-user-select: all; user-select: all;">{{ content.code }}</div>
            </td>
          </tr>
          {% endif %}
          <tr>
            <td class="secondary" style="{{ font }} padding-bottom: 20px; color: #5F6068; font-size: 15px; line-height: 22px;">
              {% for note in content.notes %}
              <p style="margin: 0 0 12px;">{{ note }}</p>
              {% endfor %}
            </td>
          </tr>
          <tr>
            <td class="secondary" style="{{ font }} padding-top: 20px; border-top: 1px solid #DCDCE1; color: #5F6068; font-size: 13px; line-height: 19px;">{{ footer }}</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
