{% extends "email_layout.html" %}
{% block title %}Your Margent sign-in code{% endblock %}
{% block content %}
<div class="panel" style="padding:24px;background:#FDFBF6;border:1px solid #E2DACB;border-radius:24px">
  <p class="text" style="margin:0;color:#1C1917;font-size:16px;line-height:22px">Enter this code to sign in:</p>
  <p style="margin:16px 0;padding:16px;background:#F6CB4E;border-radius:16px;color:#1C1917;font-size:32px;font-weight:600;letter-spacing:8px;text-align:center">{{ code }}</p>
  <p class="muted" style="margin:0;color:#6A6259;font-size:14px;line-height:20px">It works once, for the next {{ lifetime_minutes }} minutes.</p>
</div>
{% endblock %}
{% block footer %}If you didn’t ask for this code, you can ignore this email.{% endblock %}
