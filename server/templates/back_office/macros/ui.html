{# `icon_name` is the id of a symbol in static/icons.svg. #}
{% macro icon(icon_name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ crate::back_office::assets::get_asset_url("icons.svg") }}#{{ icon_name }}"/></svg>
{%- endmacro %}

{% macro logo() -%}
<svg viewBox="0 0 100 100" aria-hidden="true"><use href="{{ crate::back_office::assets::get_asset_url("favicon.svg") }}#logo"/></svg>
{%- endmacro %}

{% macro nav_link(href, symbol, label) %}
<a class="nav-link" href="{{ href }}" {% if shell.is_current_section(href) %}aria-current="page"{% endif %}>{{ icon(symbol) }}{{ label }}</a>
{% endmacro %}

{% macro back_link(href, label) %}
<a class="back-link" href="{{ href }}">{{ icon("chevron_left") }}<span class="visually-hidden">Back to </span>{{ label }}</a>
{% endmacro %}

{% macro error_alert() %}
<div class="alert tone-danger" role="alert">{{ icon("error") }}<div>{{ caller() }}</div></div>
{% endmacro %}

{% macro note(tone, symbol) %}
<div class="alert tone-{{ tone }}">{{ icon(symbol) }}<div>{{ caller() }}</div></div>
{% endmacro %}

{# `variant` is a `Labelled` enum value. #}
{% macro pill(variant) %}<span class="pill tone-{{ variant.get_tone() }}">{{ variant.get_label() }}</span>{% endmacro %}

{% macro publication_pill(is_published) %}
{% if is_published %}<span class="pill tone-success">Published</span>{% else %}<span class="pill tone-warning">Draft</span>{% endif %}
{% endmacro %}

{# `shape` is "photo" for a person and "logo" for a company. #}
{% macro initials(shape, full_name) %}
<span class="avatar {{ shape }} tone-{{ crate::back_office::display::text::get_avatar_tone(&full_name) }}" aria-hidden="true">
  {%- if shape == "photo" -%}
    {{ crate::back_office::display::text::get_person_initials(&full_name) }}
  {%- else -%}
    {{ crate::back_office::display::text::get_company_initials(&full_name) }}
  {%- endif -%}
</span>
{% endmacro %}

{% macro avatar(shape, full_name, image_key) %}
{% if let Some(key) = image_key %}
<img class="avatar {{ shape }}" src="/images/{{ key }}" alt="" loading="lazy">
{% else %}
{{ initials(shape, full_name) }}
{% endif %}
{% endmacro %}

{# The caller supplies a button, if there is a next step. #}
{% macro empty_state(symbol, heading, explanation) %}
<div class="empty-state">
  <span class="icon-tile tone-primary">{{ icon(symbol) }}</span>
  <h2>{{ heading }}</h2>
  <p class="secondary">{{ explanation }}</p>
  {{ caller() }}
</div>
{% endmacro %}
