<div style="max-width: 420px; color: #1c1917; font-family: sans-serif">
  <h1 style="margin: 0; font-size: 22px">{{ summary.outlet_name }}</h1>
  <p style="margin: 4px 0">Day close {{ number }}: {{ period }}</p>
  <p style="margin: 4px 0; color: #6b6560">{{ subtitle }}</p>
  {% for section in summary.sections %}
  <h2 style="margin: 20px 0 4px; color: #9a4f12; font-size: 16px">{{ section.title }}</h2>
  <table style="width: 100%; border-top: 1px solid #e7e5e4; border-spacing: 0 6px">
    {% for row in section.rows %}
    <tr style="font-weight: {{ 'bold' if row.is_total else 'normal' }}">
      <td>{{ row.label }}</td>
      <td style="text-align: right">{{ row.amount }}</td>
    </tr>
    {% endfor %}
  </table>
  {% endfor %} {% for note in summary.notes %}
  <p>{{ note }}</p>
  {% endfor %}
</div>
