{% from "macros/media.html" import media_item %}
{{ media_item(field_name, media.url, media.kind) }}
