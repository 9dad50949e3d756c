{% extends "base.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Confirm deletion{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call forms.post_form("/delete-account/confirm", class="card stack") %}
  <h1>Confirm deletion</h1>
  <p class="muted">We sent a code to {{ form.phone.data | phone }}. Deleting your account cannot be undone.</p>
  {{ form.phone() }}
  {{ forms.field(form, "code") }}
  {{ forms.field(form, "confirmation") }}
  <button class="button destructive">Delete account</button>
  <a class="button outline" href="/delete-account">Ask for a new code</a>
{% endcall %}
{% endblock %}
