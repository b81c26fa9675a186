{% extends "back_office/layouts/optional_event.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Preview import{% endblock %}

{% macro statistic(label, count) %}
<div class="card statistic"><dt>{{ label }}</dt><dd class="statistic-value">{{ text::format_count(count) }}</dd></div>
{% endmacro %}

{# The caller lists the first MAX_LISTED_ROW_COUNT of `row_count` rows. #}
{% macro report_section(section_id, heading, explanation, row_count) %}
{% if row_count > 0 %}
<section id="{{ section_id }}" class="card">
  <header class="card-header"><h2>{{ heading }}</h2><p class="secondary">{{ explanation }}</p></header>
  {{ caller() }}
  {% if row_count > MAX_LISTED_ROW_COUNT %}
  <p class="pagination secondary">And {{ text::format_count(row_count - MAX_LISTED_ROW_COUNT) }} more.</p>
  {% endif %}
</section>
{% endif %}
{% endmacro %}

{% macro name_list(names) %}
<ul class="divided-list">{% for name in names.iter().take(MAX_LISTED_ROW_COUNT) %}<li>{{ name }}</li>{% endfor %}</ul>
{% endmacro %}

{% block content %}
{% let has_changes = !report.created.is_empty() || !report.changed.is_empty() %}
<header class="page-header">
  <div>
    {{ ui::back_link(base_url ~ "/import?kind=" ~ kind, "Import") }}
    <h1>Preview {{ kind }}</h1>
    <p class="secondary">{{ file_name }}</p>
  </div>
  {% if report.errors.is_empty() && has_changes %}
  <form id="apply" method="post">
    {{ forms::csrf_token() }}
    <input type="hidden" name="version" value="{{ form.get_value("version") }}">
    <button class="button primary">{{ ui::icon("check") }}Apply import</button>
  </form>
  {% endif %}
</header>
{{ forms::error_message() }}

{% if !report.ignored_columns.is_empty() %}
  {% call ui::note("warning", "warning") %}<strong>These columns are ignored:</strong> {{ report.ignored_columns|join(", ") }}{% endcall %}
{% endif %}

{% if !report.errors.is_empty() %}
  {% call ui::error_alert() %}
  <strong>{{ text::format_quantity(report.errors.len(), "problem", "problems") }} to fix.</strong>
  Nothing is imported until the whole file is right. Correct the spreadsheet and upload it again.
  {% endcall %}
  {% call report_section("errors", "Problems", "Row numbers match your spreadsheet's.", report.errors.len()) %}
  <table class="align-top">
    <thead><tr><th>Row</th><th>Column</th><th>Value</th><th>What to do</th></tr></thead>
    <tbody>
      {% for error in report.errors.iter().take(MAX_LISTED_ROW_COUNT) %}
      <tr>
        <td class="fit-content"><strong>{{ error.row_number }}</strong></td>
        <td class="fit-content"><code>{{ error.column }}</code></td>
        <td>{% if error.value.is_empty() %}<span class="secondary">Empty</span>{% else %}{{ error.value }}{% endif %}</td>
        <td class="main-column">{{ error.message }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% endcall %}
  <div class="card">
    {% call forms::section("Upload it again", "You get a new preview before anything changes.") %}
    {% include "back_office/import/upload_form.html" %}
    {% endcall %}
  </div>
{% else %}
  {% if !has_changes %}
    {% call ui::note("success", "check_circle") %}This file changes nothing, so there is nothing to import.{% endcall %}
  {% else if changes_published_sessions() %}
    {% call ui::note("info", "notifications") %}
    <strong>{{ text::format_recipient_count(*report.recipient_count) }}</strong>
    Only people who starred an upcoming session whose time, room or status changes get a notice.
    {% endcall %}
  {% endif %}
  <dl class="statistics">
    {{ statistic("To create", report.created.len()) }}
    {{ statistic("To change", report.changed.len()) }}
    {{ statistic("Unchanged", report.unchanged_count) }}
    {{ statistic("Not in the file", report.missing.len()) }}
  </dl>

  {% call report_section("changed", "To change", "Updated in place, so attendees keep their plans.", report.changed.len()) %}
  <table class="align-top">
    <thead><tr><th>Row</th><th>Name</th><th>Changes</th></tr></thead>
    <tbody>
      {% for row in report.changed.iter().take(MAX_LISTED_ROW_COUNT) %}
      <tr>
        <td class="fit-content secondary">{{ row.row_number }}</td>
        <td class="main-column"><strong>{{ row.label }}</strong></td>
        <td>
          {% for change in row.columns %}
          <p><code>{{ change.column }}</code> <del>{{ change.before }}</del> → {% if change.after.is_empty() %}<span class="secondary">Empty</span>{% else %}<ins>{{ change.after }}</ins>{% endif %}</p>
          {% endfor %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% endcall %}

  {% call report_section("created", "To create", "These match nothing that is stored.", report.created.len()) %}
  <table>
    <thead><tr><th>Row</th><th>Name</th></tr></thead>
    <tbody>
      {% for row in report.created.iter().take(MAX_LISTED_ROW_COUNT) %}
      <tr><td class="fit-content secondary">{{ row.row_number }}</td> <td><strong>{{ row.label }}</strong></td></tr>
      {% endfor %}
    </tbody>
  </table>
  {% endcall %}

  {% call report_section("created-speakers", "New speakers", "Check the spelling: each name becomes a speaker.", report.created_speakers.len()) %}
  {{ name_list(report.created_speakers) }}
  {% endcall %}
  {% call report_section("missing", "Not in the file", "These stay as they are.", report.missing.len()) %}
  {{ name_list(report.missing) }}
  {% endcall %}
{% endif %}
{% endblock %}
