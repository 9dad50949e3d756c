{% extends "console/layout.html" if request.state.staff_member is defined else "base.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}{{ error.title }}{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
<div class="card empty-state">
  {{ ui.icon("alert") }}
  <h1>{{ error.title }}</h1>
  <p class="muted" data-error-message>{{ error.message }}</p>
  {% if error.status_code == 401 %}
  <div class="actions">
    <a class="button" href="/console/sign-in" target="_blank">Sign in</a>
    <button class="button outline" data-reload>Try again</button>
  </div>
  {% elif request.url.path.startswith("/console") %}
  <a class="button" href="/console/orders">Go to orders</a>
  {% else %}
  <a class="button" href="{{ request.url.path }}">Start again</a>
  {% endif %}
</div>
{% endblock %}
