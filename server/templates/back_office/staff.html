{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/lists.html" as lists %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Staff{% endblock %}

{% block content %}
<header class="page-header">
  <h1>Staff</h1>
  <div class="row">
    <a class="button" href="{{ event.get_url("/export/staff") }}">{{ ui::icon("download") }}Export</a>
    <a class="button" href="{{ event.get_url("/import?kind=staff") }}">{{ ui::icon("upload") }}Import</a>
  </div>
</header>
<div class="columns-with-aside">
  <div class="card">
    {% if page.items.is_empty() && query.search.is_empty() %}
      {% call ui::empty_state("badge", "No staff yet", "Grant a role by email. It applies when that person signs in to the app, and they need no registration.") %}{% endcall %}
    {% else %}
      <div class="toolbar">{{ lists::search_form("Search by email or exhibitor") }}</div>
      {% call lists::results() %}
      <thead><tr><th>Email</th><th>Role</th><th><span class="visually-hidden">Actions</span></th></tr></thead>
      <tbody>
        {% for (staff_role, exhibitor) in page.items %}
        {% let dialog_id = "revoke-" ~ loop.index %}
        <tr>
          <td>
            <strong>{{ staff_role.email }}</strong>
            {% if let Some(exhibitor) = exhibitor %}<p class="secondary">{{ exhibitor.name }}</p>{% endif %}
          </td>
          <td>{{ ui::pill(staff_role.role) }}</td>
          <td class="fit-content">
            <button class="button plain danger" data-dialog="{{ dialog_id }}" aria-label="Revoke {{ staff_role.email }}">Revoke</button>
            {% call forms::confirmation(dialog_id, event.get_url("/staff/revoke"), "Revoke this role?", "Revoke role") %}
            <input type="hidden" name="email" value="{{ staff_role.email }}">
            <p><strong>{{ staff_role.email }}</strong> loses the role at once. If they have been scanning offline, let their phone sync first.</p>
            {% if exhibitor.is_some() %}<p>Their meetings are cancelled. Their leads stay with the exhibitor.</p>{% endif %}
            {% endcall %}
          </td>
        </tr>
        {% endfor %}
      </tbody>
      {% endcall %}
    {% endif %}
  </div>
  <form class="card card-body stack first-when-stacked" method="post" action="{{ event.get_url("/staff") }}">
    {{ forms::csrf_token() }}
    <h2>Grant a role</h2>
    {{ forms::error_message() }}
    {{ fields::input("email", "Email", input_type = "email", hint = "Replaces any role they have at this event.") }}
    {{ fields::select("role", "Role", Role::list_options(), hint = "Kiosk staff scan badges at the doors. Exhibitor staff collect leads and offer meetings.") }}
    {{ fields::select("exhibitorId", "Exhibitor", exhibitor_options, hint = "Needed for exhibitor staff only.", is_optional = true) }}
    <button class="button primary">Grant role</button>
  </form>
</div>
{% endblock %}
