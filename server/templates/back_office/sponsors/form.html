{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/content.html" as content %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

{% block title %}{{ content::form_title("sponsor") }}{% endblock %}

{% block content %}
{{ content::form_header("sponsor") }}
{% call forms::editor("Save sponsor", event.get_url("/sponsors"), has_upload = true) %}
  {% call forms::section("Sponsor", "The app groups sponsors by tier.") %}
  <div class="field-row">
    {{ fields::input("name", "Name") }}
    {{ fields::select("tier", "Tier", SponsorTier::list_options()) }}
  </div>
  {{ fields::textarea("blurb", "Blurb", row_count = 3) }}
  {{ fields::image("logo", "Logo") }}
  {% endcall %}

  {% call forms::section("Booth", "If the sponsor exhibits, its profile links to the booth.") %}
  {{ fields::select("exhibitorId", "Exhibitor", exhibitor_options, is_optional = true) }}
  {% endcall %}
{% endcall %}
{% endblock %}
