{% extends "email/layout.html" %}
{% block content %}
<p style="margin: 0 0 4px; color: #07736a; font-size: 14px; line-height: 20px; font-weight: 600">{{ event_name }}</p>
<h1 style="margin: 0 0 16px; font-size: 20px; line-height: 28px">{{ notice.title }}</h1>
{% for line in notice.body.lines() %}
<p style="margin: 0 0 8px; padding: 12px 16px; background: #e2f4f1; border-radius: 12px">{{ line }}</p>
{% endfor %}
<p style="margin: 16px 0 0; color: #5b6570; font-size: 14px; line-height: 20px">{{ footer }}</p>
{% endblock %}
