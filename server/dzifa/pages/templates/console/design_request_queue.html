{% extends "console/layout.html" %}
{% import "macros/ui.html" as ui %}
{% set section = "requests" %}
{% block title %}Design requests{% endblock %}
{% block content %}
<div class="page-heading"><h1>Design requests</h1></div>
{% call ui.refreshed_region() %}
  <nav class="chips" aria-label="Status">
    {% for name, count in counts.items() %}
    {{ ui.chip(ui.STATUS_STYLES[name][0], "?status=" ~ name, name == status, count) }}
    {% endfor %}
  </nav>
  {% if page.items %}
  <ul class="card rows">
    {% for item in page.items %}
    <li>
      <a class="row" href="/console/design-requests/{{ item.id }}">
        <span class="row-text">
          <strong>{{ item.room_type }} · {{ item.style | capitalize }}</strong>
          <span>{{ item.customer.display_name or item.customer.phone | phone }}</span>
          <small>{{ item.created_at | timestamp }}</small>
        </span>
        <span class="row-end">
          <strong class="price">{{ item.budget_pesewas | cedis }}</strong>
          {{ ui.badge(item.status) }}
        </span>
      </a>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  {{ ui.empty_state("No requests here", "Customers send requests from the app’s Inspire tab.") }}
  {% endif %}
  {{ ui.pagination(request, page) }}
{% endcall %}
{% endblock %}
