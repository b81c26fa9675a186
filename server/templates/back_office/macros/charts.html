{% macro bar_chart(heading, bars, tone) %}
<section class="card">
  <h2 class="card-header">{{ heading }}</h2>
  <ul class="card-body bar-chart">
    {% for bar in bars %}
    <li>
      <span>{{ bar.label }}</span>
      {{ bar(bar.percentage_of_longest, tone) }}
      <strong class="numeric">{{ text::format_count(bar.count) }}</strong>
      <span class="numeric secondary">{{ bar.percentage_of_total.round() }}%</span>
    </li>
    {% endfor %}
  </ul>
</section>
{% endmacro %}

{# Decorative: the value always stands beside it as text. #}
{% macro bar(percentage, tone) %}
<svg class="bar tone-{{ tone }}" aria-hidden="true"><rect width="{{ percentage|fmt("{:.1}") }}%" height="100%" rx="4"/></svg>
{% endmacro %}

{% macro capacity_cell(count, session, tone) %}
<td class="bar-column">
  {% if let Some(percentage) = session.get_percentage_of_capacity(*count) %}
    <div class="row">
      <strong>{{ text::format_count(count) }}</strong>
      {% if *percentage > 100.0 %}<span class="pill tone-danger">Over capacity</span>
      {% else %}<span class="secondary">{{ percentage.floor() }}%</span>{% endif %}
    </div>
    {% if *percentage > 100.0 %}{{ bar(100.0, "danger") }}{% else %}{{ bar(percentage, tone) }}{% endif %}
  {% else %}
    <strong>{{ text::format_count(count) }}</strong>
  {% endif %}
</td>
{% endmacro %}

{# The head and body of a table of `SessionDemand`. #}
{% macro demand_rows(rows) %}
<thead><tr><th>Session</th><th class="numeric">Seats</th><th>Starred</th><th>Attended</th></tr></thead>
<tbody>
  {% for row in rows %}
  <tr>
    <td class="main-column">
      <a class="row-link" href="{{ event.get_url("/sessions/") }}{{ row.session.id }}">{{ row.session.title }}</a>
      <p class="secondary">{{ event.format_day_and_time(row.session.starts_at)? }}{% if !row.session.room.is_empty() %} · {{ row.session.room }}{% endif %}</p>
    </td>
    <td class="numeric secondary">{% if let Some(capacity) = row.session.capacity %}{{ text::format_count(capacity) }}{% else %}Not set{% endif %}</td>
    {{ capacity_cell(row.session.star_count, row.session, "primary") }}
    {{ capacity_cell(row.attendance_count, row.session, "info") }}
  </tr>
  {% endfor %}
</tbody>
{% endmacro %}
