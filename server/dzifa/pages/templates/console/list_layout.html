{% extends "console/layout.html" %}
{% import "macros/ui.html" as ui %}
{% set section = "catalog" %}
{% block content %}
<nav class="chips" aria-label="Catalogue">
  {% for name in ["products", "categories", "bundles", "albums", "showrooms"] %}
  {{ ui.chip(name | capitalize, "/console/" ~ name, request.url.path == "/console/" ~ name) }}
  {% endfor %}
</nav>
<div class="page-heading">
  <h1>{{ self.title() }}</h1>
  <div class="actions">{% block actions %}{% endblock %}</div>
</div>
{% block list %}{% endblock %}
{% endblock %}
