{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/content.html" as content %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

{% block title %}{{ content::form_title("exhibitor") }}{% endblock %}

{% block content %}
{{ content::form_header("exhibitor") }}
{% call forms::editor("Save exhibitor", event.get_url("/exhibitors"), has_upload = true) %}
  {% call forms::section("Exhibitor", "Shown in the app's exhibitor list.") %}
  {{ fields::input("name", "Name") }}
  {{ fields::textarea("description", "Description", row_count = 3) }}
  {{ fields::image("logo", "Logo") }}
  {% endcall %}

  {% call forms::section("Booth", "Booths compete with others of their size. Votes cast for another size do not count.") %}
  <div class="field-row">
    {{ fields::input("boothNumber", "Booth number") }}
    {{ fields::select("boothSize", "Booth size", BoothSize::list_options()) }}
    {{ fields::select("status", "Status", ExhibitorStatus::list_options(), hint = "Withdrawing cancels its meetings.") }}
  </div>
  {% endcall %}

  {% call forms::section("What they offer", "Attendees filter by category and search by product.") %}
  {{ fields::input("categories", "Categories", hint = "Separate them with semicolons, like Imaging; Equipment.", is_optional = true) }}
  {{ fields::textarea("products", "Products", hint = "One per line.", row_count = 4) }}
  {% endcall %}
{% endcall %}
{% endblock %}
