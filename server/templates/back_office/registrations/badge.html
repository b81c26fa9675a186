{% let full_name = registration.get_full_name() %}
<article class="sheet badge" data-city="{{ event.get_city_name() }}" aria-label="Badge">
  <div class="city-gradient"><strong>{{ event.name }}</strong>{{ event.format_dates() }}</div>
  <div class="sheet-body">
    <p class="badge-name {% if full_name.chars().count() > 28 %}long{% endif %}">{{ full_name }}</p>
    <p class="badge-company">{{ registration.company }}</p>
    <div class="qr-code" role="img" aria-label="Badge QR code">{{ qr_code|safe }}</div>
    <p class="short-code">{{ text::format_short_code(registration.badge_code) }}</p>
  </div>
  <p class="badge-role">{{ registration.job_role.get_label() }}</p>
</article>
