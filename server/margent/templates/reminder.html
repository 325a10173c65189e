{% extends "email_layout.html" %}
{% set swatch_colors = {"yellow": "#EDB92E", "blue": "#63A5D6", "green": "#76B265", "pink": "#E5849A"} %}
{% block title %}{{ subject }}{% endblock %}
{% block content %}
{# Mail clients show this hidden text beside the subject. #}
<div style="display:none;max-height:0;overflow:hidden">{{ entries[0].highlight.text | truncate(140) }}</div>
<div style="padding:24px;background:#29231F;border-radius:24px">
  <p style="margin:0;color:#F6CB4E;font-size:11px;line-height:16px;font-weight:600;letter-spacing:1px;text-transform:uppercase">{{ date_label }}</p>
  <h1 style="margin:8px 0 20px;color:#FAF6EE;font:600 26px/32px Literata,Georgia,serif">{{ subject }}</h1>
  <a href="{{ web_review_url }}" style="display:block;padding:16px;background:#F6CB4E;border-radius:16px;color:#1C1917;font-size:15px;line-height:20px;font-weight:600;text-align:center;text-decoration:none">Start review</a>
  <a href="{{ app_review_url }}" style="display:block;margin-top:8px;padding:12px;background:#4A413A;border-radius:16px;color:#FAF6EE;font-size:14px;line-height:20px;font-weight:600;text-align:center;text-decoration:none">Open in the phone app</a>
</div>
{% for entry in entries %}
<div class="panel" style="margin-top:12px;padding:24px;background:#FDFBF6;border:1px solid #E2DACB;border-radius:24px;overflow-wrap:anywhere">
  <p class="text" dir="auto" style="margin:0;color:#1C1917;font:600 16px/22px Literata,Georgia,serif">{{ entry.item.title or "Untitled" }}</p>
  <p class="muted" dir="auto" style="margin:2px 0 0;color:#6A6259;font-size:13px;line-height:18px">{{ [entry.item.author, entry.highlight.location_label] | select | join(" · ") }}</p>
  <p class="text" dir="auto" style="margin:16px 0 0;padding-left:13px;border-left:3px solid {{ swatch_colors[entry.highlight.color] }};color:#1C1917;font:19px/29px Literata,Georgia,serif;white-space:pre-line">{{ entry.highlight.text }}</p>
  {% if entry.highlight.note %}
  <p class="muted" dir="auto" style="margin:16px 0 0 16px;color:#6A6259;font:italic 15px/22px Literata,Georgia,serif;white-space:pre-line">{{ entry.highlight.note | truncate(1000) }}</p>
  {% endif %}
</div>
{% endfor %}
{% endblock %}
{% block footer %}
Reading this email grades nothing. You can change when it arrives in Margent’s settings, or
<a class="muted" href="{{ unsubscribe_url }}" style="color:#6A6259">unsubscribe</a>.
{% endblock %}
