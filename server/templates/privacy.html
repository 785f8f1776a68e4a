{% extends "layout.html" %}

{% block title %}Privacy notice{% endblock %}

{% block content %}
<h1>Privacy notice</h1>
<p>You take part under an alias. Tallywell never shows your colleagues or your HR team which e-mail address belongs to it. This is pseudonymity, not anonymity: the server stores both.</p>

<h2>What we store</h2>
<ul>
  <li>Your e-mail address and, if you set one, a hash of your password.</li>
  <li>Your alias, avatar, team, role, time zone and notification settings.</li>
  <li>The activity you log, your quiz answers, and the cheers you send and receive.</li>
  <li>If you connect Apple Health, Health Connect or Strava: daily steps or wheelchair pushes, sleep hours, mindful minutes, and the distance, start and end of runs and rides. Only the kinds and dates of challenges you have joined are stored.</li>
  <li>If you connect Strava: your athlete number, so we notice when you withdraw access.</li>
</ul>
<p>We keep no routes, locations or Strava profile details. We don't sell your data or use it for advertising.</p>

<h2>What others see</h2>
<ul>
  <li>Members of your organization see your alias, avatar, team and your total for each challenge. They never see your entries or workouts.</li>
  <li>Team leaders and HR also see each team's sum by date. In a very small team, someone could work out your figures from those sums.</li>
  <li>You can hide yourself from individual leaderboards, feeds and reports, and still count for your team. HR admins may still see your total, without your alias, so that prizes stay fair.</li>
  <li>If you claim a prize, the person who checks your code learns which alias is yours.</li>
</ul>

<h2>When you leave</h2>
<p>If you leave your organization or are removed, your past totals stay with your team under “Former member”. When HR removes someone by e-mail address, others see the change only on the first of the next month, together with every other such removal. If you are the only one to leave that month, your alias can still be inferred.</p>

<h2>Your choices</h2>
<ul>
  <li>Disconnect a source at any time under Connections. Disconnecting Strava also erases the activities that came from it.</li>
  <li>Export your data from your profile.</li>
  <li>Delete your account in the app or <a href="{{ deletion_url }}">on the web</a>. That removes your address, alias and activity at once. Reports that HR has already built expire from the server within 7 days.</li>
</ul>

<h2>Contact</h2>
<p>Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}
