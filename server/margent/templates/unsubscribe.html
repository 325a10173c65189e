{% extends "email_layout.html" %}
{% set heading, message = {
  "subscribed": ("Stop the daily email?", "Your highlights and your streak stay as they are, and you can still review in the app."),
  "unsubscribed": ("You’re unsubscribed", "Margent won’t email you a daily review any more."),
  "invalid": ("This link doesn’t work", "Use the link in your latest email, or turn the reminder off in the app."),
}[state] %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<div class="panel" style="padding:24px;background:#FDFBF6;border:1px solid #E2DACB;border-radius:24px">
  <h1 class="text" style="margin:0;color:#1C1917;font:600 26px/32px Literata,Georgia,serif">{{ heading }}</h1>
  <p class="muted" style="margin:8px 0 0;color:#6A6259;font-size:15px;line-height:22px">{{ message }}</p>
  {% if state == "subscribed" %}
  <form method="post" style="margin:20px 0 0">
    <button style="width:100%;padding:16px;border:0;background:#F6CB4E;border-radius:16px;color:#1C1917;font-family:inherit;font-size:15px;line-height:20px;font-weight:600;cursor:pointer">Unsubscribe</button>
  </form>
  {% endif %}
</div>
{% endblock %}
{% block footer %}You can change your reminder at any time in Margent, under More, then Settings.{% endblock %}
