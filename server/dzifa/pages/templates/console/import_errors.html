{% import "macros/ui.html" as ui %}
{{ ui.notice(error.body.message, "error") }}
<div class="card">
  <table>
    <thead>
      <tr><th>Row</th><th>Column</th><th class="wide">Problem</th></tr>
    </thead>
    <tbody>
      {% for cell in error.errors %}
      <tr><td>{{ cell.row }}</td><td class="nowrap">{{ cell.column }}</td><td>{{ cell.message }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
</div>
