{% extends "page.html" %}
{% block content %}
<form method="post">
  <label for="password">{{ wording.password_label }}</label>
  <input id="password" name="password" type="password" autocomplete="new-password" minlength="8" required aria-describedby="hint" />
  <p id="hint" class="hint">{{ wording.password_hint }}</p>
  <label for="confirmation">{{ wording.confirmation_label }}</label>
  <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required />
  {% if error %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button>{{ wording.submit }}</button>
</form>
{% endblock %}
