{# The parts of a form around its fields. #}
{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/ui.html" as ui %}

{% macro csrf_token() %}<input type="hidden" name="csrfToken" value="{{ shell.csrf_token }}">{% endmacro %}

{% macro error_message() %}
{% if let Some(message) = form.error_message %}{% call ui::error_alert() %}{{ message }}{% endcall %}{% endif %}
{% endmacro %}

{# A page-sized form that posts to its own address. The caller supplies `section`s. #}
{% macro editor(submit_label, cancel_url, has_upload = false) %}
<form class="stack" method="post" {% if has_upload %}enctype="multipart/form-data"{% endif %} data-unsaved="{{ form.has_field("csrfToken") }}">
  {{ csrf_token() }}
  <input type="hidden" name="version" value="{{ form.get_value("version") }}">
  {% if let Some(newer_version) = form.newer_version %}
    {% call ui::error_alert() %}
    <strong>Someone else changed this while you were editing.</strong>
    <p>Nothing was saved, and what you typed is still below. <a href="{{ shell.uri.path() }}" target="_blank">Open the latest version in a new tab</a> to compare.</p>
    <label class="checkbox"><input type="checkbox" name="replacedVersion" value="{{ newer_version }}">Replace their changes with mine when I save</label>
    {% endcall %}
  {% else if !form.field_errors.is_empty() %}
    {% call ui::error_alert() %}
    <strong>Nothing was saved yet.</strong>
    <ul>{% for message in form.field_errors.values() %}<li>{{ message }}</li>{% endfor %}</ul>
    {% endcall %}
  {% else %}
    {{ error_message() }}
  {% endif %}
  <div class="card">
    {{ caller() }}
    <div class="form-actions">
      <button class="button primary">{{ submit_label }}</button>
      <a class="button plain" href="{{ cancel_url }}">Discard</a>
    </div>
  </div>
</form>
{% endmacro %}

{% macro section(heading, explanation) %}
<section class="form-section">
  <div>
    <h2>{{ heading }}</h2>
    <p class="secondary">{{ explanation }}</p>
  </div>
  <div class="stack">{{ caller() }}</div>
</section>
{% endmacro %}

{# A button that posts to `action_url` at once. The caller supplies its label. #}
{% macro action_button(action_url, classes) %}
<form method="post" action="{{ action_url }}">{{ csrf_token() }}<button class="button {{ classes }}">{{ caller() }}</button></form>
{% endmacro %}

{# Asks before posting to `action_url`. A button with `data-dialog="<dialog_id>"` opens it. #}
{% macro confirmation(dialog_id, action_url, heading, submit_label, classes = "danger") %}
<dialog id="{{ dialog_id }}" aria-labelledby="{{ dialog_id }}-heading">
  <form class="stack" method="post" action="{{ action_url }}">
    {{ csrf_token() }}
    <h2 id="{{ dialog_id }}-heading">{{ heading }}</h2>
    {{ caller() }}
    <div class="row">
      <button class="button" type="button" data-close-dialog>Go back</button>
      <button class="button primary {{ classes }}">{{ submit_label }}</button>
    </div>
  </form>
</dialog>
{% endmacro %}

{# Asks for an email and then, once `form` has a `code` field, for the code that was sent to it. #}
{% macro emailed_code(action_url, submit_label, classes = "") %}
{{ error_message() }}
<form class="stack" method="post" action="{{ action_url }}">
  <input type="hidden" name="next" value="{{ form.get_value("next") }}">
  {% if form.has_field("code") %}
    <input type="hidden" name="email" value="{{ form.get_value("email") }}">
    <p>Enter the code that we emailed to <strong>{{ form.get_value("email") }}</strong>.</p>
    {% call fields::frame("code", "Six-digit code", "", false) %}
    <input class="input code" inputmode="numeric" autocomplete="one-time-code" autofocus value="{{ form.get_value("code") }}"
      {{ fields::attributes("code", false) }}>
    {% endcall %}
    <button class="button primary {{ classes }}">{{ submit_label }}</button>
  {% else %}
    {{ fields::input("email", "Email", input_type = "email", autocomplete = "email") }}
    <button class="button primary">Email me a code</button>
  {% endif %}
</form>
{% if form.has_field("code") %}
<form class="field-row" method="post" action="{{ action_url }}">
  <input type="hidden" name="next" value="{{ form.get_value("next") }}">
  <button class="button" name="email" value="{{ form.get_value("email") }}">Send a new code</button>
  <a class="button" href="{{ action_url }}">Use another email</a>
</form>
{% endif %}
{% endmacro %}
