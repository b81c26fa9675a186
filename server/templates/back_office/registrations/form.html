{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% macro heading() %}{% if is_walk_in %}Register a walk-in{% else %}Edit details{% endif %}{% endmacro %}
{% block title %}{{ heading() }}{% endblock %}

{% block content %}
<header>
  {{ ui::back_link(event.get_url("/registrations"), "Registrations") }}
  <h1>{{ heading() }}</h1>
</header>
{% if is_walk_in && !event.is_published %}
  <div class="card">
    {% call ui::empty_state("group", "Publish the event first", "Nobody can be registered while the event is a draft.") %}
    <a class="button tinted" href="{{ event.get_url("/dashboard") }}">Go to the dashboard</a>
    {% endcall %}
  </div>
{% else %}
  {% call forms::editor("Save registration", back_url) %}
    {% call forms::section("Badge", "People who scan the badge get the name, company, role and email. Never the mobile.") %}
    <div class="field-row">
      {{ fields::input("firstName", "First name") }}
      {{ fields::input("lastName", "Last name") }}
    </div>
    {% if is_walk_in %}
    {{ fields::input("email", "Email", input_type = "email", hint = "They sign in to the app with this email to see their badge and CPD hours.") }}
    {% endif %}
    <div class="field-row">
      {{ fields::select("jobRole", "Job role", JobRole::list_options()) }}
      {{ fields::input("company", "Practice or company") }}
    </div>
    {% endcall %}
    {% call forms::section("For your records", "Seen only by the attendee and by organisers.") %}
    <div class="field-row">
      {{ fields::input("mobile", "Mobile", input_type = "tel") }}
      {{ fields::select("state", "State", AustralianState::list_options()) }}
    </div>
    {{ fields::input("cpdNumber", "CPD registration number", is_optional = true) }}
    {% endcall %}
  {% endcall %}
{% endif %}
{% endblock %}
