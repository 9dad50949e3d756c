{% extends "console/edit_layout.html" %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/ui.html" as ui %}
{% block width %}medium{% endblock %}
{% block back_link %}{{ ui.back_link("Showrooms", "/console/showrooms") }}{% endblock %}
{% block editor %}
{% call forms.edit_form(form, "Save showroom") %}
<div class="card stack">
  {% for name in ["name", "area", "address_line", "hours", "phone"] %}{{ forms.field(form, name) }}{% endfor %}
  {{ forms.checkbox(form, "active") }}
</div>
{% endcall %}
{% endblock %}
