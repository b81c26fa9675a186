{# The frame of a page whose `event` is an Option. #}
{% extends "back_office/layouts/shell.html" %}

{% block navigation %}
{% if let Some(event) = event %}{% include "back_office/layouts/event_navigation.html" %}{% else %}{{ super() }}{% endif %}
{% endblock %}
