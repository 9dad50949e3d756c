{% extends "base.html" %}
{% import "macros/forms.html" as forms with context %}
{% block header %}
{% set member = request.state.staff_member %}
{% set current_section = section | default(none) %}
<a class="wordmark" href="/console/orders">Dzifa</a>
<nav aria-label="Main">
  <a href="/console/orders" aria-current="{{ (current_section == 'orders') | lower }}">Orders</a>
  <a href="/console/design-requests" aria-current="{{ (current_section == 'requests') | lower }}">Requests</a>
  {% if member.role == "manager" %}
  <a href="/console/products" aria-current="{{ (current_section == 'catalog') | lower }}">Catalogue</a>
  {% endif %}
</nav>
{% call forms.post_form("/console/sign-out", class="account") %}
  <span>{{ member.email }}</span>
  <button>Sign out</button>
{% endcall %}
{% endblock %}
