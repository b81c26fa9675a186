{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}{{ registration.get_full_name() }}{% endblock %}

{% block content %}
{% let is_active = registration.status != RegistrationStatus::Cancelled %}
<header class="page-header">
  <div>
    {{ ui::back_link(event.get_url("/registrations"), "Registrations") }}
    <div class="row"><h1>{{ registration.get_full_name() }}</h1>{{ ui::pill(registration.status) }}</div>
  </div>
  <div class="row">
    {% if is_active %}<button class="button" data-print>{{ ui::icon("print") }}Print badge</button>{% endif %}
    {% if registration.status == RegistrationStatus::Registered %}
    {% call forms::action_button(url ~ "/check-in", "primary") %}{{ ui::icon("how_to_reg") }}Check in{% endcall %}
    {% endif %}
  </div>
</header>

{% if is_locked_out %}
<div class="alert media tone-warning">
  {{ ui::icon("lock") }}
  <div><strong>Locked out of the app</strong> after too many codes or wrong attempts.</div>
  {% call forms::action_button(url ~ "/clear-lockout", "") %}Clear lockout{% endcall %}
</div>
{% endif %}

<div class="columns-with-aside">
  <div class="stack">
    <section class="card">
      <header class="card-header">
        <h2>Details</h2>
        {% if is_active %}<a class="button link" href="{{ url }}/edit">Edit details</a>{% endif %}
      </header>
      <dl class="card-body details">
        <div><dt>Email</dt><dd>{{ email }}</dd></div>
        <div><dt>Mobile</dt><dd>{{ mobile::format_mobile(registration.mobile) }}</dd></div>
        <div><dt>Practice or company</dt><dd>{{ registration.company }}</dd></div>
        <div><dt>Job role</dt><dd>{{ registration.job_role.get_label() }}</dd></div>
        <div><dt>State</dt><dd>{{ registration.state.get_label() }}</dd></div>
        <div><dt>CPD registration number</dt><dd>{{ registration.cpd_number.as_deref().unwrap_or("Not given") }}</dd></div>
        <div><dt>Registered</dt><dd>{{ event.format_day_and_time(registration.created_at)? }}</dd></div>
        {% if let Some(checked_in_at) = registration.checked_in_at %}
        <div><dt>Checked in</dt><dd>{{ event.format_day_and_time(checked_in_at)? }}</dd></div>
        {% endif %}
      </dl>
    </section>
    {% include "back_office/registrations/attendance.html" %}
  </div>
  {% if is_active %}
    <div class="stack">
      {% include "back_office/registrations/badge.html" %}
      <button class="button" data-dialog="reissue">{{ ui::icon("autorenew") }}Reissue a lost badge</button>
      {% call forms::confirmation("reissue", url ~ "/reissue-badge", "Reissue this badge?", "Reissue badge") %}
      <p>The current QR code and badge code stop working. Their app shows the new badge the next time it is online.</p>
      {% endcall %}
      {% if registration.status == RegistrationStatus::Registered %}
      <button class="button danger" data-dialog="cancel">{{ ui::icon("block") }}Cancel registration</button>
      {% call forms::confirmation("cancel", url ~ "/cancel", "Cancel this registration?", "Cancel registration") %}
      <p>Their badge stops working, their votes stop counting and their meetings are cancelled.</p>
      {% endcall %}
      {% endif %}
    </div>
  {% else %}
    <div class="card">
      {% call ui::empty_state("qr_code_2", "No badge", "This registration was cancelled. Registering again issues a new badge with the same details.") %}
      {% call forms::action_button(url ~ "/reinstate", "tinted") %}Register again{% endcall %}
      {% endcall %}
    </div>
  {% endif %}
</div>
{% endblock %}
