{% extends "console/layout.html" %}
{% import "macros/orders.html" as orders with context %}
{% import "macros/ui.html" as ui %}
{% set section = "orders" %}
{% block title %}Pick list {{ order.number }}{% endblock %}
{% block content %}
<div>
  {{ ui.back_link("Order", "/console/orders/" ~ order.id) }}
  <div class="page-heading">
    <h1>Pick list {{ order.number }} {% if not order.next_status %}{{ ui.badge(order.status) }}{% endif %}</h1>
    <button class="button" data-print>Print</button>
  </div>
</div>
<div class="card stack">
  {{ orders.order_facts(order) }}
  <table>
    <thead>
      <tr><th>Picked</th><th>Qty</th><th class="wide">Product</th></tr>
    </thead>
    <tbody>
      {% for line in order.lines %}
      {% set sizes = {"W": line.product.width_cm, "D": line.product.depth_cm, "H": line.product.height_cm} %}
      <tr>
        <td><input type="checkbox" aria-label="Picked {{ line.name_snapshot }}"></td>
        <td><strong>{{ line.qty }}</strong></td>
        <td>
          <strong>{{ line.name_snapshot }}</strong><br>
          <small>
            {{ line.product.sku }}
            {% for label, size in sizes.items() if size %} · <span class="nowrap">{{ label }} {{ "%g" | format(size) }} cm</span>{% endfor %}
          </small>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {{ orders.order_total(order) }}
</div>
{% endblock %}
