{% extends "base.html" %}
{% block title %}Training notice{% endblock %}
{% block content %}
<section>
  <h2>A training tool, not therapy</h2>
  <p>Sitwith is for skills practice and continuing professional development. It is not therapy, supervision or assessment, and time spent in it does not count as placement hours.</p>
</section>
<section>
  <h2>Every client is simulated</h2>
  <p>No real person takes part. The clients and their stories are fiction, and their replies, voices and faces are produced by software. They will sometimes misunderstand you. You can report any reply from the session.</p>
</section>
<section>
  <h2>Feedback is automatic</h2>
  <p>It is a prompt for reflection and supervision, and it can be wrong. It is not a measure of your competence or your fitness to practise.</p>
</section>
<section>
  <h2>Keep real clients out of it</h2>
  <p>Never type or say details of a real client, in a session or in a reflection.</p>
</section>
<section>
  <h2>If you need support yourself</h2>
  <p>Some role-plays touch on grief, alcohol or suicide, and you can end one at any time. Nobody monitors your sessions. In the UK:</p>
  <ul>
    <li>Call Samaritans on <a href="tel:116123">116 123</a>, free, at any hour.</li>
    <li>Text SHOUT to <a href="sms:85258">85258</a>.</li>
    <li>In an emergency, call <a href="tel:999">999</a>.</li>
  </ul>
</section>
{% endblock %}
