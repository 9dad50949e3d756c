{% set ICON_PATHS = {
  "alert": "M12 4 3 20h18L12 4zm0 6v5m0 2.5v.01",
  "back": "m14 6-6 6 6 6",
  "check": "m5 13 4.5 4.5L19 7",
  "picture": "M4 5h16v14H4zm0 11 5-5 4 4 2-2 5 5M15.5 9v.01",
  "search": "M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zm5 11.5L20 20",
  "tray": "M4 13l2.5-8h11L20 13v6H4zm0 0h5l1 2h4l1-2h5",
} %}

{# The label and tone of each order status, design request status and availability. #}
{% set STATUS_STYLES = {
  "submitted": ("New", "warning"),
  "confirmed": ("Confirmed", "accent"),
  "ready_for_collection": ("Ready", "success"),
  "overdue": ("Overdue", "error"),
  "collected": ("Collected", "neutral"),
  "cancelled": ("Cancelled", "error"),
  "sent": ("New", "warning"),
  "in_review": ("In review", "accent"),
  "answered": ("Answered", "success"),
  "closed": ("Closed", "neutral"),
  "in_stock": ("In stock", "success"),
  "low_stock": ("Low stock", "warning"),
  "out_of_stock": ("Out of stock", "error"),
  "inactive": ("Hidden", "neutral"),
} %}

{% macro icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}"/></svg>
{% endmacro %}

{% macro badge(status) %}
<span class="badge {{ STATUS_STYLES[status][1] }}">{{ STATUS_STYLES[status][0] }}</span>
{% endmacro %}

{% macro notice(message, tone) %}
<p class="notice {{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">{{ message }}</p>
{% endmacro %}

{% macro chip(label, url, is_current, count=none) %}
<a class="chip" href="{{ url }}" aria-current="{{ is_current | lower }}">
  {{ label }}{% if count is not none %} <span class="count">{{ count | thousands }}</span>{% endif %}
</a>
{% endmacro %}

{% macro back_link(label, url) %}
<a class="back-link" href="{{ url }}">{{ icon("back") }}{{ label }}</a>
{% endmacro %}

{% macro thumbnail(url) %}
{% if url %}
<img class="thumbnail" src="{{ url }}" alt="" loading="lazy">
{% else %}
<span class="thumbnail">{{ icon("picture") }}</span>
{% endif %}
{% endmacro %}

{# Each further argument is one line of detail. #}
{% macro summary(title) %}
<span class="row-text"><strong>{{ title }}</strong> {% for detail in varargs %}<small>{{ detail }}</small>{% endfor %}</span>
{% endmacro %}

{% macro empty_state(title, message, icon_name="tray") %}
<div class="card empty-state">
  {{ icon(icon_name) }}
  <h2>{{ title }}</h2>
  <p class="muted">{{ message }}</p>
</div>
{% endmacro %}

{% macro pagination(request, page) %}
{% if page.next_cursor or request.query_params.get("cursor") %}
<nav class="actions" aria-label="Pages">
  {% if request.query_params.get("cursor") %}
  <a class="button outline" href="?{{ request.url.remove_query_params('cursor').query }}">First page</a>
  {% endif %}
  {% if page.next_cursor %}
  <a class="button outline" href="?{{ request.url.include_query_params(cursor=page.next_cursor).query }}">Next page</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{# autoRefresh.js replaces the content, so it must hold no form field. #}
{% macro refreshed_region() %}
<p class="notice warning" role="alert" data-refresh-error hidden>
  This list has stopped updating. Check the connection, then reload the page.
</p>
<div class="stack" data-refreshed-region>{{ caller() }}</div>
<script type="module" src="/static/autoRefresh.js"></script>
{% endmacro %}

{% macro customer_contact(customer) %}
{% if customer.display_name %}{{ customer.display_name }}<br>{% endif %}
<a href="tel:{{ customer.phone }}">{{ customer.phone | phone }}</a>
{% endmacro %}
