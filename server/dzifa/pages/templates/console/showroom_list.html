{% extends "console/list_layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Showrooms{% endblock %}
{% block actions %}<a class="button" href="/console/showrooms/new">New showroom</a>{% endblock %}
{% block list %}
{% if showrooms %}
<ul class="card rows">
  {% for showroom in showrooms %}
  <li>
    <a class="row" href="/console/showrooms/{{ showroom.id }}">
      {{ ui.summary(showroom.name, showroom.address_line, showroom.hours) }}
      {% if not showroom.active %}{{ ui.badge("inactive") }}{% endif %}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("No showrooms yet", "Customers need one to collect from before they can order.") }}
{% endif %}
{% endblock %}
