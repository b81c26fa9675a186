<header class="card-header">
  <div>
    <h2>Arrivals by quarter hour</h2>
    <p id="arrival-summary" class="secondary">
      {{ text::format_quantity(chart.total_count, "arrival", "arrivals") }} on {{ event.format_day(chart.busiest_interval)? }},
      busiest at {{ event.format_time(chart.busiest_interval)? }}
    </p>
  </div>
  {% if chart.days.len() > 1 %}
  <nav class="segments" aria-label="Day">
    {% for (day, first_interval) in chart.days %}
    <a href="?day={{ day }}" {% if *day == chart.shown_day %}aria-current="true"{% endif %}>{{ event.format_instant(first_interval, "%a %-d")? }}</a>
    {% endfor %}
  </nav>
  {% endif %}
</header>
<div class="column-chart-frame">
  <svg class="column-chart" role="img" aria-labelledby="arrival-summary">
    {% for line in chart.grid_lines %}
    <line x1="0" x2="100%" y1="{{ line.top }}%" y2="{{ line.top }}%"/>
    <text x="-12" y="{{ line.top }}%" dy="4" text-anchor="end">{{ text::format_count(line.count) }}</text>
    {% endfor %}
    {% for column in chart.columns %}
    <rect x="{{ column.left }}%" y="{{ 100.0 - column.height }}%" width="{{ column.width }}%" height="{{ column.height }}%" rx="3">
      <title>{{ event.format_time(column.starts_at)? }}: {{ text::format_quantity(column.count, "arrival", "arrivals") }}</title>
    </rect>
    {% if column.has_time_label %}<text x="{{ column.left }}%" y="100%" dy="22">{{ event.format_instant(column.starts_at, "%-I %P")? }}</text>{% endif %}
    {% endfor %}
  </svg>
</div>
<details class="disclosure">
  <summary>Show as a table</summary>
  <table id="arrivals">
    <thead><tr><th>From</th><th class="numeric">Arrivals</th></tr></thead>
    <tbody>
      {% for column in chart.columns if column.count > 0 %}
      <tr><td>{{ event.format_time(column.starts_at)? }}</td> <td class="numeric">{{ text::format_count(column.count) }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
</details>
