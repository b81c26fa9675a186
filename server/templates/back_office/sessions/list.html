{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/lists.html" as lists %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Sessions{% endblock %}

{% block content %}
{% call lists::content_page("session", "view_day", "Search by title, room or stream", "Import the whole program from a spreadsheet, or add sessions one at a time.") %}
{% call lists::results() %}
<thead><tr><th>Time</th><th>Session</th><th>Room</th><th>Stream</th><th class="numeric">CPD hours</th></tr></thead>
{% for sessions in self::group_by_day(event, page.items) %}
<tbody>
  <tr class="group-row"><th colspan="5" scope="rowgroup">{{ event.format_day(sessions[0].starts_at)? }}</th></tr>
  {% for session in sessions %}
  <tr>
    <td class="fit-content">{{ event.format_time(session.starts_at)? }}<p class="secondary">{{ event.format_time(session.ends_at)? }}</p></td>
    <td class="main-column">
      <a class="row-link" href="{{ event.get_url("/sessions/") }}{{ session.id }}">{{ session.title }}</a>
      {% if session.status == SessionStatus::Cancelled %}<span class="pill tone-danger">Cancelled</span>{% endif %}
    </td>
    <td>
      {{ session.room }}
      {% if let Some(capacity) = session.capacity %}<p class="secondary">{{ text::format_quantity(capacity, "seat", "seats") }}</p>{% endif %}
    </td>
    <td class="fit-content">{{ ui::pill(session.stream) }}</td>
    <td class="numeric fit-content">
      {% if session.cpd_hours > 0.0 %}
        {{ session.cpd_hours }}
        <p class="secondary">{% if let Some(category) = session.cpd_category %}{{ category.get_label() }}{% else %}Uncategorised{% endif %}</p>
      {% else %}<span class="secondary">None</span>{% endif %}
    </td>
  </tr>
  {% endfor %}
</tbody>
{% endfor %}
{% endcall %}
{% endcall %}
{% endblock %}
