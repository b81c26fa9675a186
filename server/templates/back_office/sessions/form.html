{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/content.html" as content %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

{% block title %}{{ content::form_title("session") }}{% endblock %}

{% block content %}
{{ content::form_header("session") }}
{% call forms::editor("Save session", event.get_url("/sessions")) %}
  {% call forms::section("Session", "What attendees see in the program.") %}
  {{ fields::input("title", "Title") }}
  <div class="field-row">
    {{ fields::select("stream", "Stream", Stream::list_options()) }}
    {{ fields::select("status", "Status", SessionStatus::list_options(), hint = "A cancelled session earns no CPD hours.") }}
  </div>
  {{ fields::textarea("description", "Description", row_count = 4) }}
  {% endcall %}

  {% call forms::section("Time and room", "In the venue's local time. People who starred the session are told when it moves.") %}
  <div class="field-row">
    {{ fields::input("startsAt", "Date", input_type = "date") }}
    {{ fields::input("startTime", "Starts", input_type = "time") }}
    {{ fields::input("endTime", "Ends", input_type = "time") }}
  </div>
  {% if form.has_field("endsAt") %}
  {{ fields::input("endsAt", "Last day", input_type = "date", hint = "Clear it for a one-day session.", is_optional = true) }}
  {% endif %}
  <div class="field-row">
    {{ fields::input("room", "Room", is_optional = true) }}
    {{ fields::input("capacity", "Capacity", input_type = "number", is_optional = true) }}
  </div>
  {% endcall %}

  {% call forms::section("CPD", "Correcting the hours also corrects them for everyone who has attended.") %}
  <div class="field-row">
    {{ fields::input("cpdHours", "CPD hours", input_type = "number", hint = "0 to 8, in steps of 0.25.") }}
    {{ fields::select("cpdCategory", "CPD category", CpdCategory::list_options(), is_optional = true) }}
  </div>
  {% endcall %}

  {% call forms::section("Presented by", "Each speaker's profile links to their sessions.") %}
  {% if speaker_options.is_empty() %}
  <p class="secondary">This event has no speakers yet. Save the session, <a href="{{ event.get_url("/speakers/new") }}">add a speaker</a>, then choose them here.</p>
  {% else %}
  {{ fields::checkbox_list("speakerIds", "Speakers", speaker_options) }}
  {% endif %}
  {% endcall %}
{% endcall %}
{% endblock %}
