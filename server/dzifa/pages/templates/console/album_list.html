{% extends "console/list_layout.html" %}
{% import "macros/ui.html" as ui %}
{% block title %}Albums{% endblock %}
{% block actions %}
<a class="button outline" href="/console/albums/new?kind=video">New video</a>
<a class="button" href="/console/albums/new">New photo album</a>
{% endblock %}
{% block list %}
{% if albums %}
<ul class="card rows">
  {% for album in albums %}
  <li>
    <a class="row" href="/console/albums/{{ album.id }}">
      {{ ui.thumbnail(album.thumbnail_url) }}
      {{ ui.summary(album.title, "Video" if album.kind == "video" else album.photos | length | count_of("photo")) }}
      {% if not album.active %}{{ ui.badge("inactive") }}{% endif %}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.empty_state("No albums yet", "Albums and videos appear on the app’s Inspire tab.", "picture") }}
{% endif %}
{% endblock %}
