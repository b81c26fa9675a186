{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/charts.html" as charts %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Booth voting{% endblock %}

{% macro ranking(tally, exhibitors) %}
<ol class="divided-list tally">
  {% for exhibitor in exhibitors %}
  <li class="media">
    <span class="rank">{{ self::get_rank(tally, exhibitor) }}</span>
    <div>
      <strong>{{ exhibitor.name }}</strong>
      <p class="secondary">Booth {{ exhibitor.booth_number }} · {{ text::format_quantity(exhibitor.vote_count, "vote", "votes") }}</p>
      {{ charts::bar(self::get_percentage_of_leader(tally, exhibitor), "primary") }}
    </div>
  </li>
  {% endfor %}
</ol>
{% endmacro %}

{% block content %}
<header class="page-header">
  <div>
    <div class="row">
      <h1>Booth voting</h1>
      {% if has_closed %}<span class="pill tone-neutral">Closed</span>
      {% else if has_opened %}<span class="pill tone-success">Open</span>
      {% else %}<span class="pill tone-warning">Not open yet</span>{% endif %}
    </div>
    <p class="secondary">{{ event.format_day_and_time(event.voting_opens_at)? }} to {{ event.format_day_and_time(event.voting_closes_at)? }}</p>
  </div>
  <div class="row">
    <a class="button" href="{{ event.get_url("/settings#votingClosesAt") }}">{{ ui::icon("schedule") }}Change times</a>
    {% if has_closed && !are_leaders_published() %}
      <button class="button primary" data-dialog="publish">{{ ui::icon("trophy") }}Publish winners</button>
      {% call forms::confirmation("publish", event.get_url("/voting/publish"), "Publish these winners?", "Publish to the app", "") %}
      <dl class="details">
        {% for tally in tallies %}
        <div>
          <dt>{{ tally.booth_size.get_label() }} booths</dt>
          {% for leader in tally.list_leaders() %}<dd><strong>{{ leader.name }}</strong></dd>{% else %}<dd>No votes, so no winner</dd>{% endfor %}
        </div>
        {% endfor %}
      </dl>
      <p>Attendees see the winners, but not the number of votes.</p>
      {% endcall %}
    {% endif %}
  </div>
</header>

{% if !has_closed %}
  {% call ui::note("info", "info") %}Only organisers see these tallies. You can publish the winners once voting closes.{% endcall %}
{% else if event.winning_exhibitor_ids.is_some() && !are_leaders_published() %}
  {% call ui::note("warning", "warning") %}The leaders have changed since you published the winners. Publish again to update the app.{% endcall %}
{% endif %}

<div class="columns">
  {% for tally in tallies %}
  <section class="card">
    <header class="card-header">
      <div>
        <h2>{{ tally.booth_size.get_label() }} booths</h2>
        <p class="secondary">{{ text::format_quantity(self::count_votes(tally), "vote", "votes") }}</p>
      </div>
    </header>
    {% for exhibitor in tally.exhibitors if is_winner(exhibitor) %}
    <div class="winner media city-gradient" data-city="{{ event.get_city_name() }}">
      {{ ui::icon("trophy") }}
      <div><p>Published winner</p><h3>{{ exhibitor.name }}</h3></div>
    </div>
    {% endfor %}
    {% if tally.exhibitors.is_empty() %}
      {% call ui::empty_state("trophy", "No votes", "Booths appear here as attendees vote for them.") %}{% endcall %}
    {% else %}
      {% let (visible, collapsed) = tally.exhibitors.split_at(VISIBLE_BOOTH_COUNT.min(tally.exhibitors.len())) %}
      {{ ranking(tally, visible) }}
      {% if !collapsed.is_empty() %}
      <details class="disclosure">
        <summary>{{ text::format_quantity(collapsed.len(), "more booth", "more booths") }}</summary>
        {{ ranking(tally, collapsed) }}
      </details>
      {% endif %}
    {% endif %}
  </section>
  {% endfor %}
</div>
{% endblock %}
