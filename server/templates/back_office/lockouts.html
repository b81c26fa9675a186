{% extends "back_office/layouts/shell.html" %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

{% block title %}Sign-in help{% endblock %}
{% block width %}narrow{% endblock %}

{% block content %}
<header>
  <h1>Sign-in help</h1>
  <p class="secondary">Someone who asks for too many codes, or enters too many wrong ones, is locked out for up to a day.</p>
</header>
<form class="card card-body stack" method="post">
  {{ forms::csrf_token() }}
  <h2>Clear a lockout</h2>
  {{ fields::input("email", "Their email", input_type = "email", hint = "Works for attendees, staff and organisers. They then ask for a new code.") }}
  <div><button class="button primary">Clear lockout</button></div>
</form>
{% endblock %}
