{% extends "back_office/layouts/event.html" %}
{% import "back_office/macros/lists.html" as lists %}
{% import "back_office/macros/ui.html" as ui %}

{% block title %}Speakers{% endblock %}

{% block content %}
{% call lists::content_page("speaker", "mic", "Search by name, title or expertise", "Add speakers here, or import the program: a new name in its speakers column creates a speaker.") %}
{% call lists::results() %}
<thead><tr><th>Speaker</th><th>Expertise</th></tr></thead>
<tbody>
  {% for speaker in page.items %}
  <tr>
    <td class="main-column">
      <div class="media">
        {{ ui::avatar("photo", speaker.name, speaker.photo_key) }}
        <div>
          <a class="row-link" href="{{ event.get_url("/speakers/") }}{{ speaker.id }}">{{ speaker.name }}</a>
          <p class="secondary">{{ speaker.title }}</p>
        </div>
      </div>
    </td>
    <td class="secondary">{{ speaker.expertise|join(" · ") }}</td>
  </tr>
  {% endfor %}
</tbody>
{% endcall %}
{% endcall %}
{% endblock %}
