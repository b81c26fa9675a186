{% import "back_office/macros/fields.html" as fields %}
{% import "back_office/macros/forms.html" as forms %}

{% let max_mebibytes = crate::back_office::display::text::to_mebibytes(crate::import::MAX_FILE_BYTES) %}
<form class="stack" method="post" action="{{ base_url }}/import?kind={{ kind }}" enctype="multipart/form-data">
  {{ forms::csrf_token() }}
  {% call fields::frame("file", "Spreadsheet", "CSV or XLSX, up to " ~ max_mebibytes ~ " MiB.", false) %}
  <input class="file-input" type="file" accept=".csv,.tsv,.txt,.xlsx" data-max-mebibytes="{{ max_mebibytes }}" {{ fields::attributes("file", false) }}>
  {% endcall %}
  <div><button class="button primary">Preview changes</button></div>
</form>
