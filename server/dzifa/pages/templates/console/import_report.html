{% import "macros/ui.html" as ui %}
{% if is_preview_outdated %}
{{ ui.notice("Products changed after your preview, so nothing was saved. Check the changes again.", "warning") }}
{% elif not report.dry_run %}
{{ ui.notice("Import complete.", "success") }}
{% endif %}
<section class="card stack">
  <h2>{{ "Preview: nothing is saved yet" if report.dry_run else "Saved" }}</h2>
  <dl class="statistics">
    <div><dt>New</dt><dd>{{ report.created_count | thousands }}</dd></div>
    <div><dt>Changed</dt><dd>{{ report.updated_count | thousands }}</dd></div>
    <div><dt>Unchanged</dt><dd>{{ report.unchanged_count | thousands }}</dd></div>
  </dl>
  {% if report.new_categories %}{{ ui.notice("New categories: " ~ report.new_categories | join("; "), "accent") }}{% endif %}
  {% if report.ignored_columns %}{{ ui.notice("Ignored columns: " ~ report.ignored_columns | join("; "), "warning") }}{% endif %}
  {% if "current_stock" in report.ignored_columns %}<p class="muted">To change stock, fill in on_hand_qty. Edits to current_stock have no effect.</p>{% endif %}
  {% if not report.dry_run %}
  <a class="button" href="/console/products">View products</a>
  {% elif report.changes %}
  <button class="button" data-previewed-hash="{{ report_hash }}">Apply import</button>
  <ul class="rows">
    {% for change in report.changes %}
    <li class="row columns sidebar-first">
      {{ ui.summary(change.name, ("New" if change.action == "create" else "Changed") ~ " · " ~ change.sku ~ " · row " ~ change.row) }}
      <dl class="facts">
        {% for cell in change.cells %}
        <dt>{{ cell.column }}</dt>
        <dd>{% if cell.old is not none %}<del>{{ cell.old or "(blank)" }}</del> → {% endif %}{{ cell.new }}</dd>
        {% endfor %}
      </dl>
    </li>
    {% endfor %}
  </ul>
  {% if report.omitted_change_count %}<p class="muted">And {{ report.omitted_change_count | count_of("more product") }}.</p>{% endif %}
  {% else %}
  <p class="muted">The catalogue already matches this file.</p>
  {% endif %}
</section>
