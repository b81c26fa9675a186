<!doctype html>
<html lang="en-AU">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Cuspid</title>
    <link rel="icon" href="{{ crate::back_office::assets::get_asset_url("favicon.svg") }}">
    <link rel="stylesheet" href="{{ crate::back_office::assets::get_asset_url("back-office.css") }}">
    <script type="module" src="{{ crate::back_office::assets::get_asset_url("back-office.js") }}"></script>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
