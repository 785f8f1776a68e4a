{% extends "layout.html" %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<h1>{{ heading }}</h1>
{%- for paragraph in paragraphs %}
<p>{{ paragraph }}</p>
{%- endfor %}
{%- if let Some(code) = code %}
<p class="code">{{ code }}</p>
{%- endif %}
{%- if let Some(form) = form %}
<form method="post">
  {%- if let Some(email) = form.email %}
  <label for="email">E-mail address</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{ email }}" required>
  {%- endif %}
  {%- if let Some(error) = form.error %}
  <p class="error" role="alert">{{ error }}</p>
  {%- endif %}
  <button class="button {% if form.is_destructive %}destructive{% else %}primary{% endif %}">{{ form.submit_label }}</button>
</form>
{%- endif %}
{%- for link in links %}
<a class="button{% if loop.first && form.is_none() %} primary{% endif %}" href="{{ link.url }}">{{ link.label }}</a>
{%- endfor %}
{%- if let Some(footnote) = footnote %}
<p class="footnote">{{ footnote }}</p>
{%- endif %}
{% endblock %}
