{% extends "console/edit_layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% from "macros/picker.html" import product_picker %}
{% block scripts %}
{{ super() }}
<script type="module" src="/static/photoTags.js"></script>
{% endblock %}
{% block back_link %}{{ ui.back_link(album.title, "/console/albums/" ~ album.id) }}{% endblock %}
{% block editor %}
{% call forms.edit_form(form, "Save photo") %}
<div class="columns">
  <div class="card stack sticky">
    <p class="notice accent" role="status" data-instruction></p>
    <div class="tagged-photo">
      <img src="{{ photo.url }}" alt="The photo to tag">
      <div data-markers aria-hidden="true"></div>
    </div>
    {{ forms.field(form, "caption") }}
  </div>
  {{ product_picker(form, "tags") }}
</div>
{% endcall %}
{% endblock %}
