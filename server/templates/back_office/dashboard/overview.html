{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/charts.html" as charts %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}{{ event.name }}{% endblock %}

{% macro statistic(label, count, symbol, tone) %}
<div class="card statistic">
  <dt>{{ label }}<span class="icon-tile tone-{{ tone }}">{{ ui::icon(symbol) }}</span></dt>
  <dd class="statistic-value">{{ text::format_count(count) }}</dd>
  <dd class="secondary">{{ caller() }}</dd>
</div>
{% endmacro %}

{% block content %}
<header class="page-header">
  <div>
    <div class="row"><h1>{{ event.name }}</h1>{{ ui::publication_pill(event.is_published) }}</div>
    <p class="secondary">{{ event.format_dates() }} · {{ event.venue_name }}</p>
  </div>
  {% if event.is_published %}
    <a class="button" href="{{ shell.uri }}">{{ ui::icon("refresh") }}Refresh</a>
  {% else %}
    {% call forms::action_button(event.get_url("/publish"), "primary") %}Publish event{% endcall %}
  {% endif %}
</header>

{% if !event.is_published %}{% include "back_office/dashboard/checklist.html" %}{% endif %}

{% if event.is_published || summary.active_count > 0 %}
<dl class="statistics">
  {% call statistic("Registered", summary.active_count, "group", "primary") %}{{ text::format_count(summary.cancelled_count) }} cancelled{% endcall %}
  {% call statistic("Checked in", summary.checked_in_count, "how_to_reg", "success") %}
  {{ checked_in_percentage.floor() }}% of registered
  {% endcall %}
  {% call statistic("Sessions", counts.session_count, "view_day", "info") %}{{ text::format_quantity(counts.speaker_count, "speaker", "speakers") }}{% endcall %}
  {% call statistic("Exhibitors", counts.exhibitor_count, "storefront", "warning") %}{{ text::format_quantity(counts.sponsor_count, "sponsor", "sponsors") }}{% endcall %}
</dl>

<section class="card">
  {% if let Some(chart) = arrival_chart %}
    {% include "back_office/dashboard/arrivals.html" %}
  {% else %}
    {% call ui::empty_state("how_to_reg", "No arrivals yet", "Once the doors open, check-ins are charted here by quarter hour.") %}
    <a class="button tinted" href="{{ event.get_url("/poster") }}">Get the venue poster</a>
    {% endcall %}
  {% endif %}
</section>

{% if summary.active_count > 0 %}
<div class="columns">
  {{ charts::bar_chart("Registrations by role", job_role_bars, "primary") }}
  {{ charts::bar_chart("Registrations by state", state_bars, "info") }}
</div>
{% endif %}

{% if !demand.is_empty() %}
<section class="card">
  <header class="card-header">
    <h2>Session demand</h2>
    <a class="button link" href="{{ event.get_url("/demand") }}">See every session</a>
  </header>
  <div class="table-container"><table>{{ charts::demand_rows(demand) }}</table></div>
</section>
{% endif %}
{% endif %}
{% endblock %}
