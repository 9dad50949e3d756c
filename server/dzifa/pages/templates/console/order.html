{% extends "console/layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/orders.html" as orders with context %}
{% import "macros/ui.html" as ui %}
{% set section = "orders" %}

{% macro status_form(status) %}
{% set fields = caller() %}
{% call forms.post_form() %}
  <input type="hidden" name="status" value="{{ status }}">
  {{ fields }}
{% endcall %}
{% endmacro %}

{% block title %}{{ order.number }}{% endblock %}
{% block content %}
<div>
  {{ ui.back_link("Order queue", "/console/orders") }}
  <div class="page-heading">
    <h1>{{ order.number }} {{ ui.badge("overdue" if order.is_overdue else order.status) }}</h1>
    <a class="button outline" href="/console/orders/{{ order.id }}/pick-list">Pick list</a>
  </div>
</div>
<div class="columns">
  <div class="stack">
    {% if order.next_status %}
    <section class="card stack">
      <h2>Next step</h2>
      {% call status_form(order.next_status) %}
        {% if order.next_status == "confirmed" %}
        <p class="muted">Check that you have every item. After this, only staff can cancel.</p>
        <button class="button">Confirm order</button>
        {% elif order.next_status == "ready_for_collection" %}
        <p class="muted">Set the items aside at {{ order.showroom.name }}. The customer then gets an SMS.</p>
        <button class="button">Mark ready for collection</button>
        {% else %}
        <p class="muted">Take {{ order.subtotal_pesewas | cedis }} before you hand over.</p>
        {% if is_code_verified %}
        {{ ui.notice("The collection code matches this order.", "success") }}
        {# If the proof expires before the POST, the blank code is refused. #}
        <input type="hidden" name="collection_code" value="">
        {% else %}
        {{ forms.field(form, "collection_code", placeholder="6 digits from the collector") }}
        {% endif %}
        <button class="button">Hand over</button>
        {% endif %}
      {% endcall %}
      {% if order.next_status == "collected" and not is_code_verified %}
      <details>
        <summary>The collector has no code</summary>
        {% call status_form("collected") %}
          <p class="muted">Call the customer first. The history will show that you handed over without the code.</p>
          <button class="button outline">Hand over without the code</button>
        {% endcall %}
      </details>
      {% endif %}
    </section>
    {% endif %}
    <section class="card stack">
      <h2>Items</h2>
      <ul class="rows">
        {% for line in order.lines %}
        <li class="row">
          {{ ui.thumbnail(line.product.thumbnail_url) }}
          {{ ui.summary(line.qty ~ " × " ~ line.name_snapshot, line.product.sku, line.unit_price_pesewas | cedis ~ " each") }}
          <strong class="price">{{ (line.qty * line.unit_price_pesewas) | cedis }}</strong>
        </li>
        {% endfor %}
      </ul>
      {{ orders.order_total(order) }}
    </section>
  </div>
  <div class="stack">
    <section class="card stack">
      <h2>Collection</h2>
      {{ orders.order_facts(order) }}
    </section>
    <section class="card stack">
      <h2>History</h2>
      <ol class="timeline">
        {% for event in order.events %}
        <li>
          <strong>
            {{ "Submitted" if event.status == "submitted" else ui.STATUS_STYLES[event.status][0] }}
            {%- if event.status == "collected" %} {{ "with" if event.is_code_verified else "without" }} the code{% endif %}
          </strong>
          <small>{{ event.at | timestamp }} · by {{ event.staff_member.email if event.staff_member else "the customer" }}</small>
          {% if event.message %}<span class="multiline">{{ event.message }}</span>{% endif %}
        </li>
        {% endfor %}
      </ol>
    </section>
    {% if order.next_status %}
    <details class="card" {{ "open" if form.status.data == "cancelled" }}>
      <summary class="error">Cancel this order</summary>
      {% call status_form("cancelled") %}
        {{ forms.field(form, "message") }}
        <button class="button destructive">Cancel order</button>
      {% endcall %}
    </details>
    {% endif %}
  </div>
</div>
{% endblock %}
