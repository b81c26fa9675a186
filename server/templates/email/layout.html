<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Cuspid</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f8f9; color: #111b20; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px">
      <tr>
        <td style="padding: 20px 24px; background: #07736a; border-radius: 12px 12px 0 0; color: #ffffff; font-size: 20px; font-weight: 700">Cuspid</td>
      </tr>
      <tr>
        <td style="padding: 24px; background: #ffffff; border: 1px solid #e0e7ea; border-top: 0; border-radius: 0 0 12px 12px">
          {% block content %}{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
