{% extends "console/edit_layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% from "macros/media.html" import media_field %}
{% block back_link %}{{ ui.back_link("Categories", "/console/categories") }}{% endblock %}
{% block editor %}
{% call forms.edit_form(form, "Save category") %}
<div class="columns">
  <div class="card stack">
    {% for name in ["name", "sort", "slug"] %}{{ forms.field(form, name) }}{% endfor %}
    {{ forms.checkbox(form, "active") }}
  </div>
  {{ media_field(form, "image_url") }}
</div>
{% endcall %}
{% endblock %}
