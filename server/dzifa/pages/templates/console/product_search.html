{% from "macros/picker.html" import product_row, product_summary %}
{% if page.items %}
<ul class="rows search-results" aria-label="Matching products">
  {% for product in page.items %}
  <li class="row">
    {{ product_summary(product) }}
    <button type="button" class="text-button" data-add aria-label="Add {{ product.name }}">Add</button>
    <template>{{ product_row(field_name, product) }}</template>
  </li>
  {% endfor %}
</ul>
{% if page.next_cursor %}<small>More products match. Type more to narrow the list.</small>{% endif %}
{% else %}
<p class="muted">No matches. Check the spelling, or try the SKU.</p>
{% endif %}
