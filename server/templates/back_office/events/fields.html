{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

{% call forms::section("Event", "Shown in the app's event list and on every badge.") %}
{{ fields::input("name", "Event name") }}
<div class="field-row">
  {{ fields::select("city", "City", City::list_options(), hint = "Sets the time zone for all of the event's times.") }}
  {{ fields::input("slug", "Slug", hint = "A short name for spreadsheets, like sydney-2027.") }}
</div>
<div class="field-row">
  {{ fields::input("startDate", "First day", input_type = "date") }}
  {{ fields::input("endDate", "Last day", input_type = "date") }}
</div>
{% if !form.get_value("version").is_empty() %}
<p class="secondary">Changing the dates does not move any session. Meetings on a day that you remove are cancelled.</p>
{% endif %}
{% endcall %}

{% call forms::section("Venue and geofence", "Attendees inside the geofence can check in without scanning the poster. Any map app gives the venue's coordinates.") %}
{{ fields::input("venueName", "Venue") }}
<div class="field-row">
  {{ fields::input("venueLat", "Latitude", hint = "Like -33.875") }}
  {{ fields::input("venueLng", "Longitude", hint = "Like 151.199") }}
  {{ fields::input("geofenceMeters", "Radius in metres", input_type = "number") }}
</div>
{% endcall %}

{% call forms::section("Booth voting", "Attendees can change their votes until voting closes.") %}
<div class="field-row">
  {{ fields::input("votingOpensAt", "Voting opens", input_type = "datetime-local") }}
  {{ fields::input("votingClosesAt", "Voting closes", input_type = "datetime-local") }}
</div>
{% endcall %}

{% call forms::section("CPD", "Named on each attendee's certificate and logbook.") %}
{{ fields::input("cpdProvider", "CPD provider", is_optional = true) }}
{% endcall %}
