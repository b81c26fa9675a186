{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}{{ heading }}{% endblock %}
{% block width %}narrow{% endblock %}

{% macro version(label, session, tone) %}
<div class="comparison tone-{{ tone }}">
  <dt>{{ label }}</dt>
  {% if session.status == SessionStatus::Cancelled %}
    <dd><strong>Cancelled</strong></dd>
  {% else %}
    <dd><strong>{{ event.format_time(session.starts_at)? }} – {{ event.format_time(session.ends_at)? }}</strong></dd>
    <dd>{{ event.format_day(session.starts_at)? }}</dd>
    <dd>{{ session.room }}</dd>
  {% endif %}
</div>
{% endmacro %}

{% block content %}
<h1>{{ heading }}</h1>
<form class="card card-body stack" method="post" data-unsaved="true">
  {% for (name, value) in form.values %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
  <h2>{{ after.title }}</h2>
  <dl class="field-row">
    {{ version("From", before, "neutral") }}
    {{ version("To", after, "primary") }}
  </dl>
  {% call ui::note("info", "notifications") %}<strong>{{ recipients }}</strong> Only people who starred this session get a notice.{% endcall %}
  <div class="row">
    <button class="button primary" name="confirmed" value="true">Save and notify</button>
    <button class="button plain" name="keepEditing" value="true">Keep editing</button>
  </div>
</form>
{% endblock %}
