{# Labelled inputs. Each takes its value and its error from the page's `form`. #}
{% import "back_office/macros/ui.html" as ui %}

{% macro frame(name, label, hint, is_optional) %}
<div class="field">
  <label class="field-label" for="{{ name }}">{{ label }}{% if is_optional %} <span class="secondary">(optional)</span>{% endif %}</label>
  {{ caller() }}
  {{ description(name, hint) }}
</div>
{% endmacro %}

{% macro description(name, hint) %}
{% if let Some(error) = form.get_error(name) %}
<p id="{{ name }}-description" class="field-error">{{ ui::icon("error") }}{{ error }}</p>
{% else %}
<p id="{{ name }}-description" class="field-hint">{{ hint }}</p>
{% endif %}
{% endmacro %}

{% macro attributes(name, is_optional) -%}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-description"
{%- if !is_optional %} required{% endif %}
{%- if form.get_error(name).is_some() %} aria-invalid="true"{% endif %}
{%- endmacro %}

{# An imported value can have a line break, which a browser would remove without leaving a space. #}
{% macro input(name, label, input_type = "text", hint = "", is_optional = false, autocomplete = "off") %}
{% call frame(name, label, hint, is_optional) %}
<input class="input" type="{{ input_type }}" value="{{ form.get_value(name).replace('\n', " ") }}" autocomplete="{{ autocomplete }}"
  {% if input_type == "number" %}step="any"{% endif %} {{ attributes(name, is_optional) }}>
{% endcall %}
{% endmacro %}

{% macro textarea(name, label, hint = "", row_count = 5) %}
{% call frame(name, label, hint, true) %}
<textarea class="input" rows="{{ row_count }}" {{ attributes(name, true) }}>{{ form.get_value(name) }}</textarea>
{% endcall %}
{% endmacro %}

{% macro select(name, label, options, hint = "", is_optional = false) %}
{% call frame(name, label, hint, is_optional) %}
<div class="select">
  <select class="input" {{ attributes(name, is_optional) }}>
    {% if is_optional %}
    <option value="">None</option>
    {% else if form.get_value(name).is_empty() %}
    <option value="">Choose…</option>
    {% endif %}
    {% for option in options -%}
    <option value="{{ option.value }}"{% if option.value == form.get_value(name) %} selected{% endif %}>{{ option.label }}</option>
    {%- endfor %}
  </select>
  {{ ui::icon("keyboard_arrow_down") }}
</div>
{% endcall %}
{% endmacro %}

{# A filterable list of checkboxes, with the ticked ones first. #}
{% macro checkbox_list(name, label, options) %}
{% let ticked_values = form.list_values(name) %}
<fieldset class="field" aria-describedby="{{ name }}-description">
  <legend class="field-label">{{ label }} <span class="secondary">(optional)</span></legend>
  <div class="search">
    {{ ui::icon("search") }}
    <input class="input" type="search" placeholder="Filter by name" aria-label="Filter by name" data-checkbox-filter>
  </div>
  <div class="checkbox-list">
    {% for ticked_value in ticked_values.iter().copied() %}{% for option in options if option.value == ticked_value %}
    <label class="checkbox"><input type="checkbox" name="{{ name }}" value="{{ option.value }}" checked>{{ option.label }}</label>
    {%- endfor %}{% endfor %}
    {% for option in options if !ticked_values.contains(&option.value.as_str()) %}
    <label class="checkbox"><input type="checkbox" name="{{ name }}" value="{{ option.value }}">{{ option.label }}</label>
    {%- endfor %}
    <p class="secondary">No matches.</p>
  </div>
  {{ description(name, "") }}
</fieldset>
{% endmacro %}

{# `shape` is "photo" or "logo". `imageKey` keeps an uploaded image while the form has errors. #}
{% macro image(shape, label) %}
{% let image_key = form.get_value("imageKey") %}
{% let max_mebibytes = crate::back_office::display::text::to_mebibytes(crate::services::images::MAX_IMAGE_BYTES) %}
<input type="hidden" name="imageKey" value="{{ image_key }}">
{% call frame("image", label, "JPEG, PNG or WebP, up to " ~ max_mebibytes ~ " MiB.", true) %}
<div class="media image-field">
  {% if !image_key.is_empty() %}<img class="avatar {{ shape }}" src="/images/{{ image_key }}" alt="Current {{ shape }}">{% endif %}
  <input class="file-input" type="file" accept="image/jpeg,image/png,image/webp" data-max-mebibytes="{{ max_mebibytes }}"
    {{ attributes("image", true) }}>
</div>
{% endcall %}
{% if !image_key.is_empty() %}
<label class="checkbox"><input type="checkbox" name="removeImage">Remove this {{ shape }}</label>
{% endif %}
{% endmacro %}
