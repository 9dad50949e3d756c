{% extends "console/layout.html" %}
{% import "macros/orders.html" as orders with context %}
{% import "macros/ui.html" as ui %}
{% set section = "orders" %}
{% set new_count = counts.counts_by_status["submitted"] %}
{% set EMPTY_MESSAGES = {
  "submitted": "New orders appear here by themselves.",
  "confirmed": "Orders wait here while you pick their items.",
  "ready_for_collection": "Orders wait here until they are collected.",
  "overdue": "A ready order appears here after its collect-by date.",
  "collected": "Orders appear here once they are handed over.",
  "cancelled": "Orders that staff or customers cancel appear here.",
} %}
{% block title %}{% if new_count %}({{ new_count }}) {% endif %}Orders{% endblock %}
{% block content %}
<div class="page-heading">
  <h1>Orders</h1>
  {% if showrooms | length > 1 %}
  <nav class="chips" aria-label="Showroom">
    {{ ui.chip("All showrooms", "?showroom=all&status=" ~ status, not showroom_id) }}
    {% for showroom in showrooms %}
    {{ ui.chip(showroom.name, "?showroom=" ~ showroom.id ~ "&status=" ~ status, showroom.id == showroom_id) }}
    {% endfor %}
  </nav>
  {% endif %}
</div>
{% if not showrooms | selectattr("active") | list %}
{{ ui.notice("Customers cannot order until a manager adds a showroom under Catalogue.", "warning") }}
{% endif %}
{{ orders.lookup_forms(form) }}
{% call ui.refreshed_region() %}
  <nav class="chips" aria-label="Status">
    {% for name in EMPTY_MESSAGES %}
    {% set count = counts.overdue_count if name == "overdue" else counts.counts_by_status.get(name) %}
    {{ ui.chip(ui.STATUS_STYLES[name][0], "?status=" ~ name, name == status, count) }}
    {% endfor %}
  </nav>
  {% if page.items %}
  {{ orders.order_list(page) }}
  {% else %}
  {{ ui.empty_state("No " ~ ui.STATUS_STYLES[status][0] | lower ~ " orders", EMPTY_MESSAGES[status]) }}
  {% endif %}
  {{ ui.pagination(request, page) }}
{% endcall %}
{% endblock %}
