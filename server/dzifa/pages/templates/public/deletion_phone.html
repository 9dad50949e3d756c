{% extends "base.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}Delete your account{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call forms.post_form(class="card stack") %}
  <h1>Delete your Dzifa account</h1>
  <ul class="bullets">
    <li>Your name, number, favourites, design requests and notifications are removed.</li>
    <li>Orders that we have not yet confirmed are cancelled.</li>
    <li>Other orders stay in our records without your details. If one is waiting for you, write down its number and collection code first.</li>
  </ul>
  {{ forms.field(form, "phone") }}
  <button class="button">Send code</button>
  <small>We send a code by SMS to check that the number is yours. <a href="/privacy">How we use your information</a></small>
{% endcall %}
{% endblock %}
