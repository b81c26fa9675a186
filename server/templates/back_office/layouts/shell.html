{# The frame of a signed-in page. Needs `shell`. #}
{% extends "back_office/layouts/document.html" %}
{% import "back_office/macros/forms.html" as forms %}
{% import "back_office/macros/ui.html" as ui %}

{% block body %}
<a class="skip-link button" href="#content">Skip to content</a>
<div class="shell">
  <header class="sidebar">
    <div class="sidebar-content">
      <a class="brand" href="/admin">{{ ui::logo() }}Cuspid</a>
      <button class="button menu-button" aria-expanded="false" data-menu>{{ ui::icon("menu") }}Menu</button>
      {% block navigation %}
      <nav aria-label="Back office">
        {{ ui::nav_link("/admin/events", "calendar_month", "Events") }}
        {{ ui::nav_link("/admin/organisers", "shield_person", "Organisers") }}
        {{ ui::nav_link("/admin/lockouts", "lock_open", "Sign-in help") }}
      </nav>
      {% endblock %}
      <form class="account" method="post" action="/admin/sign-out">
        {{ forms::csrf_token() }}
        <span class="truncated secondary">{{ shell.organiser_email }}</span>
        <button class="button plain" aria-label="Sign out" title="Sign out">{{ ui::icon("logout") }}</button>
      </form>
    </div>
  </header>
  <main id="content" class="content {% block width %}{% endblock %}">
    {% if let Some(flash) = shell.flash %}
      {% if flash.is_error %}
        {% call ui::error_alert() %}{{ flash.message }}{% endcall %}
      {% else %}
        <p class="alert tone-success" role="status">{{ ui::icon("check_circle") }}{{ flash.message }}</p>
      {% endif %}
    {% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
