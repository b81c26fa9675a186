{% extends "back_office/layouts/public.html" %}
{% import "back_office/macros/forms.html" as forms %}

{% block title %}Sign in{% endblock %}
{% block tagline %}The back office for show organisers{% endblock %}

{% block content %}
{% if form.has_field("code") %}
<h1>Check your email</h1>
{% else %}
<div>
  <h1>Sign in</h1>
  <p class="secondary">We will email you a six-digit code.</p>
</div>
{% endif %}
{{ forms::emailed_code(SIGN_IN_PATH, "Sign in") }}
{% endblock %}
