{% extends "base.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Account deleted{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
<div class="card empty-state">
  {{ ui.icon("check") }}
  <h1>Account deleted</h1>
  <p class="muted">Dzifa no longer has an account for your number. If you sign in again, you start with an empty one.</p>
</div>
{% endblock %}
