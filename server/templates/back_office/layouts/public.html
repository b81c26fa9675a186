{% extends "back_office/layouts/document.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block body %}
<div class="public">
  <header class="public-banner city-gradient">
    {{ ui::logo() }}
    <strong>Cuspid</strong>
    <p>{% block tagline %}Sydney · Melbourne · Brisbane{% endblock %}</p>
  </header>
  <main class="stack">{% block content %}{% endblock %}</main>
</div>
{% endblock %}
