{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/lists.html" as lists %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Sponsors{% endblock %}

{% block content %}
{% call lists::content_page("sponsor", "workspace_premium", "Search by name or tier", "Add your Platinum, Gold and Silver sponsors, with a logo for each.") %}
{% call lists::results() %}
<thead><tr><th>Sponsor</th><th>Booth</th><th>Tier</th></tr></thead>
<tbody>
  {% for (sponsor, exhibitor) in page.items %}
  <tr>
    <td class="main-column">
      <div class="media">
        {{ ui::avatar("logo", sponsor.name, sponsor.logo_key) }}
        <a class="row-link" href="{{ event.get_url("/sponsors/") }}{{ sponsor.id }}">{{ sponsor.name }}</a>
      </div>
    </td>
    <td>{% if let Some(exhibitor) = exhibitor %}{{ exhibitor.booth_number }}{% else %}<span class="secondary">Not exhibiting</span>{% endif %}</td>
    <td class="fit-content">{{ ui::pill(sponsor.tier) }}</td>
  </tr>
  {% endfor %}
</tbody>
{% endcall %}
{% endcall %}
{% endblock %}
