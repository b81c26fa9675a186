{% extends "email/layout.html" %}
{% block content %}
<h1 style="margin: 0 0 16px; font-size: 20px; line-height: 28px">Your sign-in code</h1>
<p style="margin: 0 0 16px; padding: 16px; background: #e2f4f1; border-radius: 12px; color: #07736a; font-size: 32px; line-height: 40px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p style="margin: 0; color: #5b6570; font-size: 14px; line-height: 20px">It works once and expires in {{ lifetime_minutes }} minutes. If you did not ask for it, you can ignore this email.</p>
{% endblock %}
