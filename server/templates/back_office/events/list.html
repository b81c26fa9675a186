{% extends "back_office/layouts/shell.html" %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Events{% endblock %}

{% macro card_grid(heading, cards) %}
{% if !cards.is_empty() %}
<section class="stack">
  <h2>{{ heading }}</h2>
  <ul class="event-cards">
    {% for EventCard { event, registration_count } in cards %}
    <li>
      <a class="card event-card" href="{{ event.get_url("/dashboard") }}">
        <div class="city-gradient" data-city="{{ event.get_city_name() }}">
          <p>{{ event.get_city_name() }} · {{ event.format_dates() }}</p>
          <h3>{{ event.name }}</h3>
        </div>
        <div class="card-body stack">
          <p class="truncated secondary">{{ event.venue_name }}</p>
          <div class="row">
            {{ ui::publication_pill(event.is_published) }}
            <span><strong>{{ text::format_count(registration_count) }}</strong> registered</span>
          </div>
        </div>
      </a>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}
{% endmacro %}

{% block content %}
<header class="page-header">
  <h1>Events</h1>
  <div class="row">
    <a class="button" href="/admin/events/export/events">{{ ui::icon("download") }}Export</a>
    <a class="button" href="/admin/events/import">{{ ui::icon("upload") }}Import</a>
    <a class="button primary" href="/admin/events/new">{{ ui::icon("add") }}New event</a>
  </div>
</header>
{% if current_cards.is_empty() && past_cards.is_empty() %}
<div class="card">
  {% call ui::empty_state("calendar_month", "No events yet", "An event starts as a draft, so you can build its program before anyone sees it in the app.") %}
  <a class="button tinted" href="/admin/events/new">Create your first event</a>
  {% endcall %}
</div>
{% endif %}
{{ card_grid("On now and coming up", current_cards) }}
{{ card_grid("Past events", past_cards) }}
{% endblock %}
