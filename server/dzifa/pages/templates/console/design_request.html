{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% from "macros/picker.html" import product_picker, product_summary %}
{% set section = "requests" %}
{% set request_url = "/console/design-requests/" ~ design_request.id %}
{% block title %}{{ design_request.room_type }}{% endblock %}
{% block scripts %}<script type="module" src="/static/productPicker.js"></script>{% endblock %}
{% block content %}
<div>
  {{ ui.back_link("Design requests", "/console/design-requests") }}
  <h1>{{ design_request.room_type }} {{ ui.badge(design_request.status) }}</h1>
</div>
<div class="columns sidebar-first">
  <section class="card stack">
    <h2>Request</h2>
    <dl class="facts">
      <dt>Customer</dt><dd>{{ ui.customer_contact(design_request.customer) }}</dd>
      <dt>Contact</dt><dd>{{ design_request.contact_time }}</dd>
      <dt>Room size</dt><dd>{{ design_request.room_size }}</dd>
      <dt>Style</dt><dd>{{ design_request.style | capitalize }}</dd>
      <dt>Budget</dt><dd class="price">{{ design_request.budget_pesewas | cedis }}</dd>
      <dt>Sent</dt><dd>{{ design_request.created_at | timestamp }}</dd>
      {% if design_request.notes %}
      <dt>Notes</dt><dd class="multiline">{{ design_request.notes }}</dd>
      {% endif %}
    </dl>
    {% if design_request.status == "sent" %}
    {% call forms.post_form(request_url ~ "/status") %}
      <input type="hidden" name="status" value="in_review">
      <button class="button outline">Mark as in review</button>
    {% endcall %}
    {% endif %}
    {% if design_request.status != "closed" %}
    <details>
      <summary class="error">Close this request</summary>
      {% call forms.post_form(request_url ~ "/status") %}
        <input type="hidden" name="status" value="closed">
        <p class="muted">The customer keeps any reply, but nobody can change it afterwards.</p>
        <button class="button destructive">Close request</button>
      {% endcall %}
    </details>
    {% endif %}
  </section>
  {% if design_request.status == "closed" and not reply_form.error_messages %}
  <section class="card stack">
    <h2>Reply</h2>
    <p class="multiline">{{ design_request.reply or "No reply was written." }}</p>
    {% if design_request.items %}
    <ul class="rows">
      {% for item in design_request.items %}
      <li class="row">{{ product_summary(item.product) }} <strong class="price">× {{ item.qty }}</strong></li>
      {% endfor %}
    </ul>
    <p class="total">
      <span class="label">Total of available items</span>
      <strong>{{ design_request.total_pesewas | cedis }}</strong>
    </p>
    {% endif %}
  </section>
  {% else %}
  {% call forms.edit_form(reply_form, "Send reply", request_url) %}
    <div class="card">{{ forms.field(reply_form, "reply") }}</div>
    {{ product_picker(reply_form, "items", design_request.budget_pesewas) }}
  {% endcall %}
  {% endif %}
</div>
{% endblock %}
