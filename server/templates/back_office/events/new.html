{% extends "back_office/layouts/shell.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}New event{% endblock %}

{% block content %}
<header>
  {{ ui::back_link("/admin/events", "Events") }}
  <h1>New event</h1>
</header>
{% call forms::editor("Create draft", "/admin/events") %}{% include "back_office/events/fields.html" %}{% endcall %}
{% endblock %}
