{% extends "back_office/layouts/optional_event.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Import {{ kind }}{% endblock %}

{% macro export_link(list_name) %}
<a class="button" href="{{ base_url }}/export/{{ list_name }}" aria-label="Export {{ list_name }}">{{ ui::icon("download") }}{{ list_name|capitalize }}</a>
{% endmacro %}

{% block content %}
{% if event.is_some() %}
  <h1>Import and export</h1>
  <div>
    <nav class="segments" aria-label="List to import">
      {% for event_kind in EVENT_KINDS %}
      <a href="?kind={{ event_kind }}" {% if *event_kind == kind %}aria-current="true"{% endif %}>{{ event_kind|capitalize }}</a>
      {% endfor %}
    </nav>
  </div>
{% else %}
  <header>{{ ui::back_link(base_url, "Events") }}<h1>Import events</h1></header>
{% endif %}

<div class="card">
  {% call forms::section("1. Fill in a spreadsheet", "Start from the template, or export the current list and edit it. Columns can be in any order.") %}
  <dl class="details">
    <div>
      <dt>Required columns</dt>
      <dd>{% for column in kind.get_columns() if column.is_required %}<code>{{ column.name }}</code> {% endfor %}</dd>
    </div>
    <div>
      <dt>Optional columns</dt>
      <dd>
        {% for column in kind.get_columns() if !column.is_required && column.name != "photo" && column.name != "logo" %}
        <code>{{ column.name }}</code>
        {% endfor %}
      </dd>
    </div>
  </dl>
  <p class="secondary">
    {% match kind %}
    {% when Kind::Events %}Rows match by slug. A new event is published at once, unless its published column says no.
    {% when Kind::Sessions %}Dates are day first, like 18/3/2027, and times are the venue's, like 2:30 pm. Separate speakers with semicolons.
    {% when Kind::Speakers %}Separate areas of expertise with semicolons. Add photos on each speaker's page afterwards.
    {% when Kind::Exhibitors %}Booth size is small, medium or large. Separate categories and products with semicolons. Add logos on each exhibitor's page afterwards.
    {% when Kind::Sponsors %}Tier is platinum, gold or silver. Import exhibitors first, so a sponsor can name its exhibitor. Add logos on each sponsor's page afterwards.
    {% when Kind::Staff %}Role is kiosk staff or exhibitor staff. Exhibitor staff also need their exhibitor's name.
    {% endmatch %}
  </p>
  <div class="row">
    <a class="button" href="/admin/templates/{{ kind }}">{{ ui::icon("download") }}Download template</a>
    <a class="button" href="{{ base_url }}/export/{{ kind }}">{{ ui::icon("download") }}Download current {{ kind }}</a>
  </div>
  {% endcall %}
  {% call forms::section("2. Upload and preview", "Nothing changes until you approve the preview. An import never deletes anything.") %}
  {% include "back_office/import/upload_form.html" %}
  {% endcall %}
</div>

{% if event.is_some() %}
<div class="card">
  {% call forms::section("Export", "CSV files that open in Excel, Numbers or Google Sheets.") %}
  <div class="row">
    {% for event_kind in EVENT_KINDS %}{{ export_link(event_kind) }}{% endfor %}
    {{ export_link("registrations") }}
    {{ export_link("attendance") }}
  </div>
  {% endcall %}
</div>
{% endif %}
{% endblock %}
