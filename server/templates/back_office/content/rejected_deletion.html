{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Not deleted{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<h1>This {{ noun }} was not deleted</h1>
<div class="card card-body stack">
  <h2>{{ removal.row_name }}</h2>
  {% call ui::error_alert() %}{{ reason }}{% endcall %}
  {% if let Some(alternative) = removal.alternative %}
    <div><h3>If you {{ alternative.verb }} it</h3><p>{{ alternative.effect }}</p></div>
    <div class="row">
      {% call forms::action_button(row_url ~ "/" ~ alternative.verb, "primary") %}{{ alternative.verb|capitalize }} {{ noun }}{% endcall %}
      <a class="button plain" href="{{ row_url }}">Leave it as it is</a>
    </div>
  {% else %}
    <p>That has already been done, so there is nothing more to do.</p>
    <div><a class="button" href="{{ row_url }}">Back to the {{ noun }}</a></div>
  {% endif %}
</div>
{% endblock %}
