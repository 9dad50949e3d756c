{% extends "console/list_layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Categories{% endblock %}
{% block actions %}<a class="button" href="/console/categories/new">New category</a>{% endblock %}
{% block list %}
{% if categories %}
<ul class="card rows">
  {% for category in categories %}
  <li>
    <a class="row" href="/console/categories/{{ category.id }}">
      {{ ui.thumbnail(category.thumbnail_url) }}
      {{ ui.summary(category.name, "Position " ~ category.sort) }}
      {% if not category.active %}{{ ui.badge("inactive") }}{% endif %}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("No categories yet", "Add one here, or let a product import create them.") }}
{% endif %}
{% endblock %}
