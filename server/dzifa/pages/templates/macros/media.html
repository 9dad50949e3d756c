{% from "macros/forms.html" import field_error %}

{% macro media_item(field_name, url, kind) %}
<li class="{{ kind }}">
  <input type="hidden" name="{{ field_name }}" value="{{ url }}">
  {% if kind == "video" %}
  <video src="{{ url }}" controls preload="metadata"></video>
  {% else %}
  <img src="{{ url | thumbnail }}" alt="Uploaded picture">
  {% endif %}
  <span class="badge accent main-label">Main</span>
  <button type="button" class="text-button" data-make-main>Make main</button>
  <button type="button" class="text-button error" data-remove>Remove</button>
</li>
{% endmacro %}

{% macro media_field(form, name) %}
{% set field = form[name] %}
{% set is_video = field.kind == "video" %}
<section class="card stack" aria-labelledby="{{ name }}-title"
  data-upload-url="/console/uploads?field_name={{ name }}&amp;kind={{ field.kind }}">
  <h2 id="{{ name }}-title">{{ field.label.text }}</h2>
  <ul class="media-grid {{ 'multiple' if field.is_multiple }}">
    {%- for url in field.get_urls() %}{{ media_item(name, url, field.kind) }}{% endfor -%}
  </ul>
  <label class="button outline file-button">
    {{ "Add photos" if field.is_multiple else "Choose a video" if is_video else "Choose a picture" }}
    <input type="file" accept="{{ 'video/mp4' if is_video else 'image/jpeg,image/png,image/webp' }}"
      {{ "multiple" if field.is_multiple }}>
  </label>
  <p class="muted" role="status" data-progress></p>
  <p class="field-error" role="alert" data-request-error></p>
  {{ field_error(name, form.get_error(name)) }}
  <small>{{ "MP4." if is_video else "JPEG, PNG or WebP." }} {{ field.description }}</small>
</section>
{% endmacro %}
