{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/lists.html" as lists %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Exhibitors{% endblock %}

{% block content %}
{% call lists::content_page("exhibitor", "storefront", "Search by name, booth or category", "Import your floor list from a spreadsheet, or add exhibitors one at a time.") %}
{% call lists::results() %}
<thead><tr><th>Exhibitor</th><th>Categories</th><th>Booth</th><th>Size</th></tr></thead>
<tbody>
  {% for exhibitor in page.items %}
  <tr>
    <td class="main-column">
      <div class="media">
        {{ ui::avatar("logo", exhibitor.name, exhibitor.logo_key) }}
        <a class="row-link" href="{{ event.get_url("/exhibitors/") }}{{ exhibitor.id }}">{{ exhibitor.name }}</a>
        {% if exhibitor.status == ExhibitorStatus::Withdrawn %}<span class="pill tone-danger">Withdrawn</span>{% endif %}
      </div>
    </td>
    <td class="secondary">{{ exhibitor.categories|join(" · ") }}</td>
    <td>{{ exhibitor.booth_number }}</td>
    <td class="fit-content">{{ ui::pill(exhibitor.booth_size) }}</td>
  </tr>
  {% endfor %}
</tbody>
{% endcall %}
{% endcall %}
{% endblock %}
