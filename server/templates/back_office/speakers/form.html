{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/content.html" as content %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

{% block title %}{{ content::form_title("speaker") }}{% endblock %}

{% block content %}
{{ content::form_header("speaker") }}
{% call forms::editor("Save speaker", event.get_url("/speakers"), has_upload = true) %}
  {% call forms::section("Speaker", "Shown in the speaker list and beside their sessions.") %}
  {{ fields::input("name", "Name") }}
  {{ fields::input("title", "Title", hint = "Like Prosthodontist or Practice consultant.", is_optional = true) }}
  {{ fields::image("photo", "Photo") }}
  {% endcall %}

  {% call forms::section("Profile", "Their background, for attendees choosing a session.") %}
  {{ fields::textarea("bio", "Biography") }}
  {{ fields::input("expertise", "Expertise", hint = "Separate topics with semicolons, like Implants; Digital dentistry.", is_optional = true) }}
  {% endcall %}
{% endcall %}
{% endblock %}
