{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% set section = "catalog" %}
{% block title %}Import products{% endblock %}
{% block scripts %}<script type="module" src="/static/productImport.js"></script>{% endblock %}
{% block content %}
<div>
  {{ ui.back_link("Products", "/console/products") }}
  <h1>Import products</h1>
</div>
<div class="card columns">
  <ul class="bullets">
    <li>Rows are matched by <strong>sku</strong>. A new product also needs <strong>name</strong>, <strong>category</strong> and <strong>price</strong>.</li>
    <li>You can add description, stock, width_cm, depth_cm, height_cm, materials, tags and active.</li>
    <li>Blank cells change nothing. An <a href="/console/products/export">export</a> has every heading.</li>
  </ul>
  <div class="stack">
    <label class="button outline file-button">Choose a spreadsheet <input type="file" accept=".csv,.xlsx"></label>
    <small>Excel (.xlsx) or CSV UTF-8. You see the changes before anything is saved.</small>
  </div>
</div>
<p class="notice accent" role="status" data-progress></p>
<p class="notice error" role="alert" data-request-error></p>
<div class="stack" data-report></div>
{% endblock %}
