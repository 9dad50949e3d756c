{# Import this file "with context": post_form reads csrf_token. #}

{% macro post_form(action=none, class="stack") %}
<form method="post" {{ dict(action=action, class=class, **kwargs) | xmlattr }}>
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  {{ caller() }}
</form>
{% endmacro %}

{# A form that posts the hashes of its initial values, and warns before edits are discarded. #}
{% macro edit_form(form, button_label, action=none) %}
{% set fields = caller() %}
{% call post_form(action, **{"data-edit-state": "modified" if form.error_messages else "unmodified"}) %}
  <input type="hidden" name="initial_hashes" value="{{ form.initial_hashes }}">
  {{ fields }}
  <div class="save-bar">
    <span class="unsaved-label">{{ "Not saved. Check the messages." if form.error_messages else "Unsaved changes" }}</span>
    <button class="button">{{ button_label }}</button>
  </div>
{% endcall %}
{% endmacro %}

{% macro field_error(name, message) %}
{% if message %}<p class="field-error" id="{{ name }}-error" role="alert">{{ message }}</p>{% endif %}
{% endmacro %}

{% macro field(form, name, button_label=none) %}
{% set input = form[name] %}
{% set error = form.get_error(name) %}
{% set description_id = name ~ ("-error" if error else "-hint") if error or input.description else false %}
<div class="field">
  {{ input.label(class="label") }}
  <div class="input-group">
    {{ input(aria_invalid="true" if error else false, aria_describedby=description_id, **kwargs) }}
    {% if button_label %}<button class="button">{{ button_label }}</button>{% endif %}
  </div>
  {{ field_error(name, error) }}
  {% if input.description %}<small id="{{ name }}-hint">{{ input.description }}</small>{% endif %}
</div>
{% endmacro %}

{% macro checkbox(form, name) %}
<div class="field">
  <label class="choice">{{ form[name]() }} {{ form[name].label.text }}</label>
  {{ field_error(name, form.get_error(name)) }}
</div>
{% endmacro %}

{% macro radio_group(form, name) %}
<fieldset>
  <legend class="label">{{ form[name].label.text }}</legend>
  {% for option in form[name] %}
  <label class="choice">{{ option() }} {{ option.label.text }}</label>
  {% endfor %}
  {{ field_error(name, form.get_error(name)) }}
</fieldset>
{% endmacro %}
