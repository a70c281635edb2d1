<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }} · Candeia</title>
    <link rel="icon" href="{{ url_for('static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('static', filename='page.css') }}" />
  </head>
  <body>
    <header>
      <img src="{{ url_for('static', filename='logo.svg') }}" alt="" width="80" height="80" />
      Candeia
    </header>
    <main>
      <h1>{{ title }}</h1>
      {% block content %}
      <p>{{ message }}</p>
      {% if app_link_label %}<a class="button" href="candeia://">{{ app_link_label }}</a>{% endif %}
      {% endblock %}
    </main>
  </body>
</html>
