{% extends "back_office/layouts/shell.html" %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Organisers{% endblock %}

{% block content %}
<header>
  <h1>Organisers</h1>
  <p class="secondary">An organiser can change every event and see every registration.</p>
</header>
<div class="columns-with-aside">
  <section class="card">
    <h2 class="card-header">People with access</h2>
    <ul class="divided-list">
      {% for organiser in organisers %}
      <li class="media">
        {{ ui::initials("photo", organiser.email) }}
        <div class="row">
          <strong>{{ organiser.email }}</strong>
          {% if organiser.email == shell.organiser_email %}<span class="pill tone-primary">You</span>{% endif %}
        </div>
        {% if organisers.len() > 1 %}
          {% let dialog_id = "remove-" ~ loop.index %}
          <button class="button plain danger" data-dialog="{{ dialog_id }}" aria-label="Remove {{ organiser.email }}">Remove</button>
          {% call forms::confirmation(dialog_id, "/admin/organisers/remove", "Remove this organiser?", "Remove organiser") %}
          <input type="hidden" name="email" value="{{ organiser.email }}">
          <p><strong>{{ organiser.email }}</strong> will be signed out of the back office at once.</p>
          {% endcall %}
        {% endif %}
      </li>
      {% endfor %}
    </ul>
  </section>
  <form class="card card-body stack" method="post" action="/admin/organisers">
    {{ forms::csrf_token() }}
    <h2>Add an organiser</h2>
    {{ fields::input("email", "Email", input_type = "email", hint = "They sign in with a code sent to this address.") }}
    <button class="button primary">Add organiser</button>
  </form>
</div>
{% endblock %}
