{% extends "base.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Staff sign-in{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call forms.post_form(class="card stack") %}
  <h1>Staff sign-in</h1>
  <p class="muted">Orders, design requests and the catalogue.</p>
  {{ forms.field(form, "email") }}
  {{ forms.field(form, "password") }}
  <button class="button">Sign in</button>
  <small>Forgotten your password? Ask the person who set up your account to reset it.</small>
{% endcall %}
{% endblock %}
