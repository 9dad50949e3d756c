{# Import this file "with context": it reads request and csrf_token. #}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}

{% macro lookup_forms(code_form) %}
<div class="card columns">
  <form class="field" action="/console/orders/search" role="search">
    <label class="label" for="q">Find an order</label>
    <div class="input-group">
      <input type="search" id="q" name="q" value="{{ request.query_params.get('q', '') }}"
        placeholder="Number, phone or name" autocomplete="off">
      <button class="button outline">Search</button>
    </div>
  </form>
  {% call forms.post_form("/console/orders/find-by-code") %}
  {{ forms.field(code_form, "collection_code", "Find", placeholder="6 digits") }}
  {% endcall %}
</div>
{% endmacro %}

{% macro order_list(page) %}
<ul class="card rows" aria-label="Orders">
  {% for order in page.items %}
  <li>
    <a class="row" href="/console/orders/{{ order.id }}">
      <span class="row-text">
        <strong>{{ order.number }}</strong>
        <span>
          {{ (order.customer.display_name or order.customer.phone | phone) if order.customer else "Deleted account" }}
          {% if order.collector_name %}· Collector: {{ order.collector_name }}{% endif %}
        </span>
        <small>{{ order.created_at | timestamp }} · {{ order.showroom.name }}</small>
      </span>
      <span class="row-end">
        <strong class="price">{{ order.subtotal_pesewas | cedis }}</strong>
        {{ ui.badge("overdue" if order.is_overdue else order.status) }}
        {% if order.status == "ready_for_collection" and order.collect_by %}
        <small>By {{ order.collect_by | day }}</small>
        {% else %}
        <small>{{ order.lines | sum("qty") | count_of("item") }}</small>
        {% endif %}
      </span>
    </a>
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro order_facts(order) %}
<dl class="facts">
  <dt>Customer</dt>
  <dd>{{ ui.customer_contact(order.customer) if order.customer else "Deleted account" }}</dd>
  <dt>Collector</dt>
  <dd>{{ order.collector_name or "The customer" }}</dd>
  <dt>Showroom</dt>
  <dd>{{ order.showroom.name }}</dd>
  {% if order.collect_by and order.next_status %}
  <dt>Collect by</dt>
  <dd>{{ order.collect_by | day }}</dd>
  {% endif %}
  {% if order.note %}
  <dt>Note</dt>
  <dd class="multiline">{{ order.note }}</dd>
  {% endif %}
</dl>
{% endmacro %}

{% macro order_total(order) %}
<p class="total">
  <span class="label">{{ "To pay at collection" if order.next_status else "Total" }}</span>
  <strong>{{ order.subtotal_pesewas | cedis }}</strong>
</p>
{% endmacro %}
