{% extends "back_office/layouts/public.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Delete your account{% endblock %}

{% block content %}
<h1>Delete your account</h1>
<ul class="bulleted-list">
  <li>Your registrations, badges, schedule, votes, connections and CPD records are deleted at once, and your meetings are cancelled. This cannot be undone.</li>
  <li>Details that you gave to an exhibitor or another attendee stay with them, as a business card would.</li>
</ul>
{% call ui::note("warning", "school") %}
<strong>Need your CPD records?</strong> Export your certificates and logbook from My CPD in the Cuspid app first.
{% endcall %}
{{ forms::emailed_code("/delete-account", "Delete my account", "danger") }}
{% endblock %}
