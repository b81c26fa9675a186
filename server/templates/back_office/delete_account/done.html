{% extends "back_office/layouts/public.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Account deleted{% endblock %}

{% block content %}
<span class="icon-tile tone-success">{{ ui::icon("check") }}</span>
<h1>Your account is deleted</h1>
<p class="secondary">Cuspid no longer has an account for that email, and your phones are signed out. You can start again at any time by signing in to the app.</p>
{% endblock %}
