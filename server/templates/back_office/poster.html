{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Check-in poster{% endblock %}

{% block content %}
<header class="page-header">
  <div>
    <h1>Check-in poster</h1>
    <p class="secondary">Prints on A4. Put one at each entrance, so attendees can check themselves in.</p>
  </div>
  <button class="button primary" data-print>{{ ui::icon("print") }}Print poster</button>
</header>
<div class="columns-with-aside">
  <article class="sheet poster" data-city="{{ event.get_city_name() }}" aria-label="Poster">
    <div class="city-gradient">
      <strong>{{ event.name }}</strong>
      <h2>Check in here</h2>
      <p>{{ event.format_dates() }} · {{ event.venue_name }}</p>
    </div>
    <div class="sheet-body">
      <div class="qr-code" role="img" aria-label="Venue QR code">{{ qr_code|safe }}</div>
      <p class="short-code">{{ text::format_short_code(event.check_in_code) }}</p>
    </div>
    <ol>
      <li>Open Cuspid</li>
      <li>Tap Check-in</li>
      <li>Scan the code</li>
    </ol>
  </article>
  <section class="card card-body stack">
    <h2>Has the code been shared?</h2>
    <p class="secondary">Anyone with this code can check in from anywhere on an event day. If a photo of the poster gets around, change the code and print it again.</p>
    <button class="button" data-dialog="rotate">{{ ui::icon("autorenew") }}Change the code</button>
    {% call forms::confirmation("rotate", event.get_url("/poster/rotate-code"), "Change the check-in code?", "Change code") %}
    <p>Every poster that is already printed stops working at once. People who have checked in stay checked in.</p>
    {% endcall %}
  </section>
</div>
{% endblock %}
