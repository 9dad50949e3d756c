{% import "macros/ui.html" as ui %}
{% from "macros/forms.html" import field_error %}

{% macro product_summary(product) %}
{{ ui.thumbnail(product.thumbnail_url) }}
<span class="row-text">
  <strong>{{ product.name }}</strong>
  <small>{{ product.price_pesewas | cedis }}</small>
  <small>{{ product.sku }}</small>
  {% if not product.available_qty %}{{ ui.badge(product.availability if product.active else "inactive") }}{% endif %}
</span>
{% endmacro %}

{% macro number_input(name, label, value, product) %}
<label class="number-field">
  <small>{{ label }}</small>
  <input name="{{ name }}" value="{{ value }}" inputmode="decimal" aria-label="{{ label }}, {{ product.name }}">
</label>
{% endmacro %}

{% macro product_row(field_name, product, row={"qty": 1, "x": 50, "y": 50}, error=none) %}
<li class="row wrap" data-product-id="{{ product.id }}"
  data-price-pesewas="{{ product.price_pesewas if product.available_qty else 0 }}">
  <input type="hidden" name="{{ field_name }}-product_id" value="{{ product.id }}">
  {{ product_summary(product) }}
  <span class="row-controls">
    {% if field_name == "items" %}
    {{ number_input("items-qty", "Quantity", row.qty, product) }}
    {% elif field_name == "tags" %}
    {{ number_input("tags-x", "Across %", row.x, product) }}
    {{ number_input("tags-y", "Down %", row.y, product) }}
    <button type="button" class="text-button" data-move aria-label="Move {{ product.name }}">Move</button>
    {% endif %}
    <button type="button" class="text-button error" data-remove aria-label="Remove {{ product.name }}">Remove</button>
  </span>
  {{ field_error(product.id, error) }}
</li>
{% endmacro %}

{% macro product_picker(form, name, budget_pesewas=none) %}
{% set field = form[name] %}
<section class="card stack" aria-labelledby="{{ name }}-title" data-picker="{{ name }}">
  <h2 id="{{ name }}-title">{{ field.label.text }}</h2>
  <ul class="rows" data-rows>
    {%- for row in field.rows %}
    {% if row.product_id in field.products_by_id %}
    {{ product_row(name, field.products_by_id[row.product_id], row, form.get_error(name ~ "." ~ loop.index0)) }}
    {% endif %}
    {% endfor -%}
  </ul>
  {{ field_error(name, form.error_messages.get(name)) }}
  <div class="field">
    <label class="label" for="{{ name }}-search">Add a product</label>
    <input type="search" id="{{ name }}-search" placeholder="Name or SKU" autocomplete="off">
    <p class="field-error" role="alert" data-request-error></p>
  </div>
  <div aria-live="polite" data-results></div>
  {% if "qty" in field.columns %}
  <p class="total" role="status">
    <span class="label">Total of available items</span>
    <strong data-total></strong>
    {% if budget_pesewas %}<span class="badge" data-budget-pesewas="{{ budget_pesewas }}"></span>{% endif %}
  </p>
  {% endif %}
</section>
{% endmacro %}
