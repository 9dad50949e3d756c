{% extends "console/edit_layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% from "macros/media.html" import media_field %}
{% block width %}{{ "medium" if not stock_level }}{% endblock %}
{% block back_link %}{{ ui.back_link("Products", "/console/products") }}{% endblock %}
{% block editor %}
{% set product_url = "/console/products/" ~ (stock_level.product_id if stock_level else "new") %}
{% if form.category_id.choices | length == 1 %}
<p class="notice warning">A product needs a category. <a href="/console/categories/new">Add a category</a> first.</p>
{% endif %}
<div class="{{ 'columns sidebar-first' if stock_level }}">
  {% if stock_level %}
  {% call forms.post_form(product_url ~ "/stock", class="card stack") %}
    <h2>Stock</h2>
    <dl class="statistics">
      <div><dt>Free to sell</dt><dd>{{ stock_level.stock_qty | thousands }}</dd></div>
      <div><dt>In orders</dt><dd>{{ stock_level.reserved_qty | thousands }}</dd></div>
      <div><dt>On hand</dt><dd>{{ stock_level.on_hand_qty | thousands }}</dd></div>
    </dl>
    {{ forms.radio_group(stock_form, "operation") }}
    {{ forms.field(stock_form, "qty", "Update stock", autocomplete="off") }}
    <small>A count covers all showrooms, and includes units set aside for open orders.</small>
  {% endcall %}
  {% endif %}
  {% call forms.edit_form(form, "Save product", product_url) %}
    <section class="card stack">
      <h2>Details</h2>
      {{ forms.field(form, "name") }}
      <div class="field-grid">
        {{ forms.field(form, "price_pesewas") }}
        {{ forms.field(form, "category_id") }}
        {{ forms.field(form, "sku") }}
        {% if "stock_qty" in form %}{{ forms.field(form, "stock_qty") }}{% endif %}
      </div>
      {{ forms.field(form, "description") }}
      <div class="field-grid dimensions">
        {% for name in ["width_cm", "depth_cm", "height_cm"] %}{{ forms.field(form, name) }}{% endfor %}
      </div>
      {{ forms.field(form, "materials") }}
      {{ forms.field(form, "tags") }}
      {{ forms.checkbox(form, "active") }}
    </section>
    {{ media_field(form, "image_urls") }}
  {% endcall %}
</div>
{% endblock %}
