{% extends "page.html" %}
{% block content %}
<p>{{ wording.explanation }}</p>
<form method="post">
  <label for="email">{{ wording.email_label }}</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required />
  <label for="password">{{ wording.password_label }}</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required />
  <label for="confirmation">{{ wording.confirmation_label }}</label>
  <input id="confirmation" name="confirmation" autocomplete="off" autocapitalize="characters" required />
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button class="danger">{{ wording.submit }}</button>
</form>
{% endblock %}
