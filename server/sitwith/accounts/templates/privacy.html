{% extends "base.html" %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
<section>
  <h2>What we store</h2>
  <ul>
    <li>Your e-mail address, display name, approach and settings.</li>
    <li>Your sessions: their transcripts, feedback, bookmarks and reflections.</li>
    <li>Your plan, your credit history and the store’s reference for your subscription.</li>
  </ul>
  <p>We use these only to run Sitwith for you. There is no advertising and no tracking. If you report a reply, we may read that reply and the turn before it.</p>
</section>
<section>
  <h2>What we never keep</h2>
  <ul>
    <li>Your voice. A recording is discarded as soon as it has been transcribed.</li>
    <li>Your camera picture. It never leaves your phone.</li>
    <li>Your payment details. Apple or Google takes the payment.</li>
  </ul>
</section>
<section>
  <h2>On your phone</h2>
  <p>Your history, reflections and the reviews you have opened are saved on your phone, so that you can read them offline. They are removed when you sign out. Your work goes to someone else only when you choose to share it.</p>
</section>
<section>
  <h2>Deleting your data</h2>
  <p>Deleting a session removes its transcript, feedback and reflection. Deleting your account, in Settings, signs you out everywhere at once and removes your data within 30 days.</p>
  <p>If you subscribe, a scrambled reference to the subscription and the number of credits used are kept, unlinked from you, until the end of that billing month. Deleting your account does not cancel a subscription: do that in the App Store or Google Play.</p>
</section>
{% endblock %}
