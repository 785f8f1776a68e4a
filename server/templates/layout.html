<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Tallywell</title>
  <style>{% include "page.css" %}</style>
</head>
<body>
  <header>Tallywell</header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
