{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

<section class="card">
  <header class="card-header">
    <h2>CPD attendance</h2>
    <span class="pill tone-primary">{{ sum_earned_hours() }} h earned</span>
  </header>
  <ul class="divided-list">
    {% for (record, session) in history %}
    <li class="media">
      <div>
        <strong>{{ session.title }}</strong>
        <p class="secondary">{{ event.format_day_and_time(session.starts_at)? }}</p>
        {% if let Some(reason) = record.adjustment_reason %}<p class="secondary">Reason: {{ reason }}</p>{% endif %}
      </div>
      {% if record.voided_at.is_some() %}
        <span class="pill tone-danger">Voided</span>
      {% else %}
        {% if session.status == SessionStatus::Cancelled %}<span class="pill tone-warning">Session cancelled</span>{% endif %}
        <strong class="numeric">{{ self::get_earned_hours(session) }} h</strong>
        <button class="button plain danger" data-dialog="void-{{ session.id }}" aria-label="Void {{ session.title }}">Void</button>
        {% call forms::confirmation("void-" ~ session.id, url ~ "/void-attendance", "Void this attendance?", "Void attendance") %}
        <input type="hidden" name="sessionId" value="{{ session.id }}">
        <p>The hours for <strong>{{ session.title }}</strong> come off their CPD record. Scanning them again does not restore the hours.</p>
        <label class="field"><span class="field-label">Reason for voiding</span><input class="input" name="reason" required maxlength="500"></label>
        {% endcall %}
      {% endif %}
    </li>
    {% else %}
    <li class="secondary">No sessions yet. A badge scan at a room door adds one here.</li>
    {% endfor %}
  </ul>
  {% if is_active && !session_options.is_empty() %}
  <form class="card-footer stack" method="post" action="{{ url }}">
    {{ forms::csrf_token() }}
    <h3>Missed a scan at the door?</h3>
    {{ forms::error_message() }}
    <div class="field-row">
      {{ fields::select("sessionId", "Session", session_options) }}
      {{ fields::input("reason", "Reason", hint = "Kept with the record for audits.") }}
    </div>
    <div><button class="button tinted">Add attendance</button></div>
  </form>
  {% endif %}
</section>
