{% extends "console/list_layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Products{% endblock %}
{% block actions %}
<a class="button outline" href="/console/products/import">Import</a>
<a class="button outline" href="/console/products/export">Export</a>
<a class="button" href="/console/products/new">New product</a>
{% endblock %}
{% block list %}
<form class="card filters" role="search">
  <input type="search" name="q" value="{{ query.q or '' }}" placeholder="Name, tag or SKU" aria-label="Search products">
  <select name="category_id" aria-label="Category">
    <option value="">All categories</option>
    {% for category in categories_by_id.values() %}
    <option value="{{ category.id }}" {{ "selected" if category.id == query.category_id }}>{{ category.name }}</option>
    {% endfor %}
  </select>
  <select name="active" aria-label="Visibility">
    <option value="">All products</option>
    <option value="true" {{ "selected" if query.active is true }}>In the app</option>
    <option value="false" {{ "selected" if query.active is false }}>Hidden</option>
  </select>
  <button class="button outline">Search</button>
</form>
{% if page.items %}
<ul class="card rows">
  {% for product in page.items %}
  <li>
    <a class="row" href="/console/products/{{ product.id }}">
      {{ ui.thumbnail(product.thumbnail_url) }}
      {{ ui.summary(product.name, product.sku ~ " · " ~ categories_by_id[product.category_id].name) }}
      <span class="row-end">
        <strong class="price">{{ product.price_pesewas | cedis }}</strong>
        {% if product.available_qty %}
        <span class="badge {{ ui.STATUS_STYLES[product.availability][1] }}">{{ product.stock_qty | thousands }} in stock</span>
        {% else %}
        {{ ui.badge(product.availability if product.active else "inactive") }}
        {% endif %}
      </span>
    </a>
  </li>
  {% endfor %}
</ul>
{% elif query.model_fields_set %}
{{ ui.empty_state("No matches", "Check the spelling, or search all categories.", "search") }}
{% else %}
{{ ui.empty_state("No products yet", "Import your stock sheet, or add a product.") }}
{% endif %}
{{ ui.pagination(request, page) }}
{% endblock %}
