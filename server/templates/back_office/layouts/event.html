{# The frame of a page inside one event. Needs `shell` and `event`. #}
{% extends "back_office/layouts/shell.html" %}

{% block navigation %}{% include "back_office/layouts/event_navigation.html" %}{% endblock %}
