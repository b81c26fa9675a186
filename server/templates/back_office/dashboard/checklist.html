{% import "back_office/macros/ui.html" as ui %}

{% macro step(count, subpath, heading, explanation, action_label) %}
<li class="media">
  {% if count > 0 %}<span class="icon-tile tone-success">{{ ui::icon("check") }}</span>
  {% else %}<span class="icon-tile tone-neutral">{{ ui::icon("radio_button_unchecked") }}</span>{% endif %}
  <div>
    <h3>{{ heading }}</h3>
    <p class="secondary">{% if count > 0 %}{{ text::format_count(count) }} added{% else %}{{ explanation }}{% endif %}</p>
  </div>
  <a class="button link" href="{{ event.get_url(subpath) }}">{{ action_label }}</a>
</li>
{% endmacro %}

<section class="card">
  <header class="card-header">
    <div>
      <h2>Get ready to publish</h2>
      <p class="secondary">The app does not show a draft. Publishing opens registration, and you can keep editing afterwards.</p>
    </div>
  </header>
  <ul class="divided-list">
    {{ step(counts.speaker_count, "/speakers", "Speakers", "Photos, biographies and areas of expertise.", "Add speakers") }}
    {{ step(counts.session_count, "/sessions", "Sessions", "The program, with rooms and CPD hours.", "Add sessions") }}
    {{ step(counts.exhibitor_count, "/exhibitors", "Exhibitors", "Booths that attendees can find and vote for.", "Add exhibitors") }}
    {{ step(counts.sponsor_count, "/sponsors", "Sponsors", "Platinum, Gold and Silver, with their logos.", "Add sponsors") }}
    {{ step(counts.staff_count, "/staff", "Staff", "The people who scan badges at doors and booths.", "Add staff") }}
  </ul>
</section>
