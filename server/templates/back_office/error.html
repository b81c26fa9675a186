{% extends "back_office/layouts/public.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<h1>{{ title }}</h1>
<p class="secondary">{{ message }}</p>
<div class="row">
  <button class="button primary" data-history-back>Go back</button>
  <a class="button" href="/admin">Open the back office</a>
</div>
{% endblock %}
