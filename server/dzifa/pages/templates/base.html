{% import "macros/ui.html" as ui %}
<!doctype html>
<html lang="en-GH">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Dzifa</title>
  <link rel="icon" href="/static/icon.svg">
  <link rel="stylesheet" href="/static/styles.css">
  <script type="module" src="/static/main.js"></script>
  {% block scripts %}{% endblock %}
</head>
<body>
  <header class="site-header">
    <div class="container">
      {% block header %}<span class="wordmark">Dzifa</span>{% endblock %}
    </div>
  </header>
  <main class="container stack {% block width %}{% endblock %}">
    {% if flash_message %}{{ ui.notice(flash_message, "success") }}{% endif %}
    {% if form is defined and form.get_error("") %}{{ ui.notice(form.get_error(""), "error") }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
</html>
