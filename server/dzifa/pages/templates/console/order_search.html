{% extends "console/layout.html" %}
{% import "macros/orders.html" as orders with context %}
{% import "macros/ui.html" as ui %}
{% set section = "orders" %}
{% block title %}Matching orders{% endblock %}
{% block content %}
<div>
  {{ ui.back_link("Order queue", "/console/orders") }}
  <h1>Matching orders</h1>
</div>
{{ orders.lookup_forms(form) }}
{% if page.items %}
{{ orders.order_list(page) }}
{% else %}
{{ ui.empty_state("No matches", "Try the last four digits of the order number, the customer’s phone number or the collector’s name.", "search") }}
{% endif %}
{{ ui.pagination(request, page) }}
{% endblock %}
