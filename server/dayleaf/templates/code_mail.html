{# Mail clients need tables and inline styles. The style element only adds the dark theme. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .background { background: #070908 !important; }
      .surface { background: #161A18 !important; }
      .inset { background: #232926 !important; }
      .foreground { color: #F6F9F7 !important; }
      .muted { color: #9CA7A1 !important; }
      .button { background: #43D69B !important; color: #04150E !important; }
    }
  </style>
</head>
<body class="background" style="margin: 0; background: #F3F5F2;">
  <div style="display: none;">It works once, for {{ lifetime_minutes }} minutes.</div>
  <table role="presentation" class="background" width="100%" cellpadding="0" cellspacing="0" style="background: #F3F5F2;">
    <tr>
      <td align="center" style="padding: 40px 16px;">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; text-align: center;">
          <tr>
            <td class="surface" align="center" style="padding: 36px 24px 28px; border-radius: 24px; background: #FFFFFF;">
              <img src="{{ public_url }}/icon.png" width="64" height="64" alt="" style="display: block; border-radius: 18px;">
              <h1 class="foreground" style="margin: 20px 0 8px; color: #131715; font-size: 26px; line-height: 32px; letter-spacing: -0.5px;">{{ subject }}</h1>
              <p class="muted" style="margin: 0 0 24px; color: #5C6660; font-size: 15px; line-height: 22px;">{{ introduction }}</p>
              {% if link %}
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-bottom: 24px;">
                <tr>
                  <td class="button" align="center" style="border-radius: 26px; background: #0A7550;">
                    <a class="button" href="{{ link }}" style="display: block; padding: 16px; border-radius: 26px; color: #FFFFFF; font-size: 16px; font-weight: 600; line-height: 20px; text-decoration: none;">Open Dayleaf</a>
                  </td>
                </tr>
              </table>
              {% endif %}
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                <tr>
                  <td class="inset" align="center" style="padding: 16px; border-radius: 16px; background: #EBEEEA;">
                    <p class="muted" style="margin: 0 0 6px; color: #5C6660; font-size: 13px; line-height: 18px;">{{ "Or type" if link else "Type" }} this code in the app</p>
                    <p class="foreground" style="margin: 0; padding-left: 8px; color: #131715; font-size: 32px; font-weight: 700; line-height: 40px; letter-spacing: 8px;">{{ code }}</p>
                  </td>
                </tr>
              </table>
              <p class="muted" style="margin: 20px 0 0; color: #5C6660; font-size: 13px; line-height: 19px;">It works once, for {{ lifetime_minutes }} minutes. Don't share it: Dayleaf will never ask you for it outside the app.</p>
            </td>
          </tr>
          <tr>
            <td class="muted" align="center" style="padding: 20px 24px 0; color: #5C6660; font-size: 13px; line-height: 19px;">If you didn't ask for this, you can ignore it.</td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
