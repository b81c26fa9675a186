{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{# The header of the page that creates or edits a content row. `removal` is Some for a stored row. #}
{% macro form_header(noun) %}
{% let row_url = shell.uri.path() %}
{% let list_label = noun|capitalize %}
{% let list_url = event.get_url("/" ~ noun ~ "s") %}
<header class="page-header">
  <div>
    {{ ui::back_link(list_url, list_label ~ "s") }}
    <h1>{{ form_title(noun) }}</h1>
  </div>
  {% if let Some(removal) = removal %}
  <div class="row">
    {% if let Some(alternative) = removal.alternative %}
      {% let verb = alternative.verb|capitalize %}
      <button class="button" data-dialog="alternative">{{ ui::icon("block") }}{{ verb }} {{ noun }}</button>
      {% call forms::confirmation("alternative", row_url ~ "/" ~ alternative.verb, verb ~ " this " ~ noun ~ "?", verb ~ " " ~ noun) %}
      <p><strong>{{ removal.row_name }}</strong></p>
      <p>{{ alternative.effect }}</p>
      {% endcall %}
    {% endif %}
    <button class="button danger" data-dialog="delete">{{ ui::icon("delete") }}Delete</button>
    {% call forms::confirmation("delete", row_url ~ "/delete", "Delete this " ~ noun ~ "?", "Delete " ~ noun) %}
    <p><strong>{{ removal.row_name }}</strong></p>
    <p>{{ removal.deletion_effect }} This cannot be undone.</p>
    {% endcall %}
  </div>
  {% endif %}
</header>
{% endmacro %}

{% macro form_title(noun) %}{% if removal.is_some() %}Edit{% else %}New{% endif %} {{ noun }}{% endmacro %}
