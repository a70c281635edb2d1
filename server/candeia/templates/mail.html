<!doctype html>
<html lang="{{ language }}">
  <body style="margin: 0; padding: 24px; background: #f3f5fb; color: #0f172a; font: 16px/1.5 Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; padding: 28px; border-radius: 20px; background: #ffffff">
      <p style="margin: 0; color: #005ab4; font-weight: bold">Candeia</p>
      <h1 style="font-size: 22px">{{ content.subject }}</h1>
      {% for paragraph in content.paragraphs %}
      <p style="white-space: pre-wrap">{{ paragraph }}</p>
      {% endfor %}
      {% if content.action_url %}
      <p><a href="{{ content.action_url }}" style="display: inline-block; padding: 14px 24px; border-radius: 16px; background: #005ab4; color: #ffffff; font-weight: bold; text-decoration: none">{{ content.action_label }}</a></p>
      {% endif %}
      {% for paragraph in content.footer_paragraphs %}
      <p style="color: #566074; font-size: 14px">{{ paragraph }}</p>
      {% endfor %}
    </div>
  </body>
</html>
