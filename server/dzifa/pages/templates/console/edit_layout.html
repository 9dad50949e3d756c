{% extends "console/layout.html" %}
{% set section = "catalog" %}
{% block title %}{{ title }}{% endblock %}
{% block scripts %}
<script type="module" src="/static/mediaField.js"></script>
<script type="module" src="/static/productPicker.js"></script>
{% endblock %}
{% block content %}
<div>
  {% block back_link %}{% endblock %}
  <h1>{{ title }}</h1>
</div>
{% block editor %}{% endblock %}
{% endblock %}
