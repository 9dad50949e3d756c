{% extends "console/edit_layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% from "macros/media.html" import media_field %}
{% from "macros/picker.html" import product_picker %}
{% block back_link %}{{ ui.back_link("Albums", "/console/albums") }}{% endblock %}
{% block editor %}
{% call forms.edit_form(form, "Save album") %}
<div class="columns">
  <div class="stack">
    <div class="card stack">
      {{ forms.field(form, "title") }}
      {{ forms.checkbox(form, "active") }}
    </div>
    {{ media_field(form, "media_urls") }}
    {{ product_picker(form, "product_ids") }}
  </div>
  <div class="stack">
    {% if form.media_urls.kind == "image" %}
    <section class="card stack">
      <h2>Captions and tags</h2>
      {% if album and album.photos %}
      <ul class="rows">
        {% for photo in album.photos %}
        <li>
          <a class="row" href="/console/albums/{{ album.id }}/photo?{{ {'url': photo.url} | urlencode }}">
            {{ ui.thumbnail(photo.thumbnail_url) }}
            {{ ui.summary(photo.caption or "Photo " ~ loop.index, photo.tags | length | count_of("tag")) }}
            <span class="price">Edit</span>
          </a>
        </li>
        {% endfor %}
      </ul>
      {% endif %}
      <small>Save the album to caption and tag the photos that you add.</small>
    </section>
    {% endif %}
    {{ media_field(form, "cover_url") }}
  </div>
</div>
{% endcall %}
{% endblock %}
