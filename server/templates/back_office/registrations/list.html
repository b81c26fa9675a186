{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/lists.html" as lists %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Registrations{% endblock %}

{% macro status_link(value, label) %}
<a href="{{ shell.replace_parameter("status", value) }}" {% if status == value %}aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{% block content %}
<header class="page-header">
  <h1>Registrations</h1>
  <div class="row">
    <a class="button" href="{{ event.get_url("/export/registrations") }}">{{ ui::icon("download") }}Export all</a>
    <a class="button primary" href="{{ event.get_url("/registrations/new") }}">{{ ui::icon("person_add") }}Register a walk-in</a>
  </div>
</header>
<div class="card">
  {% if page.items.is_empty() && query.search.is_empty() && status.is_empty() %}
    {% call ui::empty_state("group", "No registrations yet", "People appear here as they register in the app. You can also register a walk-in at the desk.") %}{% endcall %}
  {% else %}
    <div class="toolbar">
      {{ lists::search_form("Name, company, email, mobile or badge", status) }}
      <nav class="segments" aria-label="Status">
        {{ status_link("", "All") }}
        {{ status_link("registered", "Registered") }}
        {{ status_link("checkedIn", "Checked in") }}
        {{ status_link("cancelled", "Cancelled") }}
      </nav>
    </div>
    {% call lists::results("Try part of a name, company or email, or a whole mobile number or badge code.") %}
    <thead><tr><th>Name</th><th>Practice or company</th><th>Status</th><th>Arrived</th></tr></thead>
    <tbody>
      {% for Attendee { registration, email } in page.items %}
      <tr>
        <td class="main-column">
          <div class="media">
            {{ ui::initials("photo", registration.get_full_name()) }}
            <div>
              <a class="row-link" href="{{ event.get_url("/registrations/") }}{{ registration.id }}">{{ registration.get_full_name() }}</a>
              <p class="secondary">{{ email }}</p>
            </div>
          </div>
        </td>
        <td>
          {{ registration.company }}
          <p class="secondary">{{ registration.job_role.get_label() }} · {{ registration.state.get_label() }}</p>
        </td>
        <td class="fit-content">{{ ui::pill(registration.status) }}</td>
        <td class="fit-content secondary">
          {% if let Some(checked_in_at) = registration.checked_in_at %}
          {{ event.format_instant(checked_in_at, "%a")? }} {{ event.format_time(checked_in_at)? }}
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
    {% endcall %}
  {% endif %}
</div>
{% endblock %}
