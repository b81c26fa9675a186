{% import "back_office/macros/ui.html" as ui %}

<a class="event-switcher city-gradient" data-city="{{ event.get_city_name() }}" href="/admin/events" title="All events">
  <span>
    <strong>{{ event.name }}</strong>
    <small>{% if !event.is_published %}Draft · {% endif %}{{ event.format_dates() }}</small>
  </span>
  {{ ui::icon("unfold_more") }}
</a>
<nav aria-label="Event">
  {{ ui::nav_link(event.get_url("/dashboard"), "space_dashboard", "Dashboard") }}
  {{ ui::nav_link(event.get_url("/settings"), "settings", "Event settings") }}
  <p class="nav-heading">Content</p>
  {{ ui::nav_link(event.get_url("/sessions"), "view_day", "Sessions") }}
  {{ ui::nav_link(event.get_url("/speakers"), "mic", "Speakers") }}
  {{ ui::nav_link(event.get_url("/exhibitors"), "storefront", "Exhibitors") }}
  {{ ui::nav_link(event.get_url("/sponsors"), "workspace_premium", "Sponsors") }}
  {{ ui::nav_link(event.get_url("/import"), "swap_vert", "Import and export") }}
  <p class="nav-heading">People</p>
  {{ ui::nav_link(event.get_url("/registrations"), "group", "Registrations") }}
  {{ ui::nav_link(event.get_url("/staff"), "badge", "Staff") }}
  <p class="nav-heading">Show day</p>
  {{ ui::nav_link(event.get_url("/poster"), "qr_code_2", "Check-in poster") }}
  {{ ui::nav_link(event.get_url("/demand"), "bar_chart", "Session demand") }}
  {{ ui::nav_link(event.get_url("/voting"), "trophy", "Booth voting") }}
</nav>
