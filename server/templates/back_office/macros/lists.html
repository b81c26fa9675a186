{# The parts of a searchable list. They read the page's `query`, `page` and `shell`. #}
{% import "back_office/macros/ui.html" as ui %}

{# `status` is a filter to keep across searches. #}
{% macro search_form(placeholder, status = "") %}
<form class="search" role="search">
  {{ ui::icon("search") }}
  <input class="input" type="search" name="search" value="{{ query.search.trim() }}" placeholder="{{ placeholder }}" aria-label="{{ placeholder }}" autocomplete="off">
  {% if !status.is_empty() %}<input type="hidden" name="status" value="{{ status }}">{% endif %}
</form>
{% endmacro %}

{# The caller supplies the table's head and body. #}
{% macro results(no_match_hint = "Check the spelling, or try fewer words.") %}
{% if page.items.is_empty() %}
  {% call ui::empty_state("search", "No matches", no_match_hint) %}
  <a class="button" href="{{ shell.uri.path() }}">Show all</a>
  {% endcall %}
{% else %}
  <div class="table-container"><table>{{ caller() }}</table></div>
  {{ page_links(page.pagination) }}
{% endif %}
{% endmacro %}

{% macro page_links(pagination) %}
<nav class="pagination" aria-label="Pages">
  <p class="secondary">
    {{ crate::back_office::display::text::format_count(pagination.get_start_offset() + 1) }} –
    {{ crate::back_office::display::text::format_count(pagination.get_end_offset()) }} of
    {{ crate::back_office::display::text::format_count(pagination.total_count) }}
  </p>
  <div class="row">
    {% if pagination.page_number > 1 %}
    <a class="button" rel="prev" href="{{ shell.replace_parameter("page", pagination.page_number - 1) }}">Previous</a>
    {% endif %}
    {% if pagination.page_number < pagination.page_count %}
    <a class="button" rel="next" href="{{ shell.replace_parameter("page", pagination.page_number + 1) }}">Next</a>
    {% endif %}
  </div>
</nav>
{% endmacro %}

{# The whole page of sessions, speakers, exhibitors or sponsors. The caller supplies `results`. #}
{% macro content_page(noun, symbol, placeholder, empty_explanation) %}
<header class="page-header">
  <h1>{{ noun|capitalize }}s</h1>
  <div class="row">
    <a class="button" href="{{ event.get_url("/export/") }}{{ noun }}s">{{ ui::icon("download") }}Export</a>
    <a class="button" href="{{ event.get_url("/import?kind=") }}{{ noun }}s">{{ ui::icon("upload") }}Import</a>
    <a class="button primary" href="{{ event.get_url("/") }}{{ noun }}s/new">{{ ui::icon("add") }}New {{ noun }}</a>
  </div>
</header>
<div class="card">
  {% if page.items.is_empty() && query.search.is_empty() %}
    {% call ui::empty_state(symbol, "No " ~ noun ~ "s yet", empty_explanation) %}
    <a class="button tinted" href="{{ event.get_url("/import?kind=") }}{{ noun }}s">Import a spreadsheet</a>
    {% endcall %}
  {% else %}
    <div class="toolbar">{{ search_form(placeholder) }}</div>
    {{ caller() }}
  {% endif %}
</div>
{% endmacro %}
