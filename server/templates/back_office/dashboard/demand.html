{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/charts.html" as charts %}
{% import "back_office/macros/lists.html" as lists %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Session demand{% endblock %}

{% block content %}
<header class="page-header">
  <div>
    <h1>Session demand</h1>
    <p class="secondary">Stars and door scans against each session's seats, most in demand first. A star does not reserve a seat.</p>
  </div>
  <a class="button" href="{{ event.get_url("/export/attendance") }}">{{ ui::icon("download") }}Export attendance</a>
</header>
<div class="card">
  {% if page.items.is_empty() && query.search.is_empty() %}
    {% call ui::empty_state("bar_chart", "No sessions yet", "Add the program, and give each session a capacity to see which rooms will fill.") %}
    <a class="button tinted" href="{{ event.get_url("/sessions") }}">Add sessions</a>
    {% endcall %}
  {% else %}
    <div class="toolbar">{{ lists::search_form("Search by title, room or stream") }}</div>
    {% call lists::results() %}{{ charts::demand_rows(page.items) }}{% endcall %}
  {% endif %}
</div>
{% endblock %}
