{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Event settings{% endblock %}

{% block content %}
<header class="page-header">
  <div class="row"><h1>Event settings</h1>{{ ui::publication_pill(event.is_published) }}</div>
  {% if event.is_published %}
    <button class="button" data-dialog="unpublish">{{ ui::icon("visibility_off") }}Unpublish</button>
    {% call forms::confirmation("unpublish", event.get_url("/unpublish"), "Unpublish this event?", "Unpublish event") %}
    <p>The event leaves the app and registration closes. Its content and registrations are kept for when you publish it again.</p>
    {% endcall %}
  {% else %}
    {% call forms::action_button(event.get_url("/publish"), "") %}Publish event{% endcall %}
  {% endif %}
</header>
{% call forms::editor("Save event", event.get_url("/dashboard")) %}{% include "back_office/events/fields.html" %}{% endcall %}
{% endblock %}
