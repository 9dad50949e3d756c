{% extends "console/list_layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Bundles{% endblock %}
{% block actions %}<a class="button" href="/console/bundles/new">New bundle</a>{% endblock %}
{% block list %}
{% if bundles %}
<ul class="card rows">
  {% for bundle in bundles %}
  <li>
    <a class="row" href="/console/bundles/{{ bundle.id }}">
      {{ ui.thumbnail(bundle.thumbnail_url) }}
      {{ ui.summary(bundle.title, bundle.room_type, bundle.item_count | count_of("product")) }}
      <span class="row-end">
        <strong class="price">{{ bundle.total_pesewas | cedis }}</strong>
        {% if not bundle.active %}{{ ui.badge("inactive") }}{% endif %}
      </span>
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("No bundles yet", "A bundle groups products into one look that shoppers add in one step.") }}
{% endif %}
{% endblock %}
