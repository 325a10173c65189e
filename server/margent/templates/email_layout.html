<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{% block title %}{% endblock %}</title>
<style>
  @media (prefers-color-scheme: dark) {
    .page { background: #14110F !important; }
    .panel { background: #201C19 !important; border-color: #342E29 !important; }
    .text { color: #F3EDE2 !important; }
    .muted { color: #A69D91 !important; }
  }
</style>
</head>
<body class="page" style="margin:0;background:#F5F0E6;font-family:Inter,-apple-system,'Segoe UI',Helvetica,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed">
  <tr><td class="text" style="padding:32px 20px 20px;color:#1C1917;font:600 22px Literata,Georgia,serif">Margent</td></tr>
  <tr><td style="padding:0 20px">{% block content %}{% endblock %}</td></tr>
  <tr><td class="muted" style="padding:20px 20px 32px;color:#6A6259;font-size:13px;line-height:18px">{% block footer %}{% endblock %}</td></tr>
</table>
</body>
</html>
