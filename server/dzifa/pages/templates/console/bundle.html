{% extends "console/edit_layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% from "macros/media.html" import media_field %}
{% from "macros/picker.html" import product_picker %}
{% block back_link %}{{ ui.back_link("Bundles", "/console/bundles") }}{% endblock %}
{% block editor %}
{% call forms.edit_form(form, "Save bundle") %}
<div class="columns sidebar-first">
  <div class="stack">
    <div class="card stack">
      {% for name in ["title", "room_type", "description"] %}{{ forms.field(form, name) }}{% endfor %}
      {{ forms.checkbox(form, "active") }}
    </div>
    {{ media_field(form, "cover_url") }}
  </div>
  {{ product_picker(form, "items") }}
</div>
{% endcall %}
{% endblock %}
