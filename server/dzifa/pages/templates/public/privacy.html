{% extends "base.html" %}
{% block title %}Privacy{% endblock %}
{% block width %}medium{% endblock %}
{% block content %}
<h1>Privacy</h1>
<p>
  You can browse Dzifa without an account. The app has no advertising or tracking, takes no payment
  details, and does not use your location, contacts or photos. We do not sell your information.
</p>
<section class="card stack">
  <h2>What we keep, and for how long</h2>
  <ul class="bullets">
    <li><strong>Your account:</strong> your mobile number, your name if you give it, your notification setting, and a random identifier that delivers notifications to your phone. Kept until you delete the account.</li>
    <li><strong>Favourites, design requests and notifications:</strong> to show them to you, to answer you, and to tell you when a favourite is cheaper or back in stock. Kept until you delete the account.</li>
    <li><strong>Orders:</strong> the items, prices, showroom, collection code and progress, with the collector’s name and your note. Kept as the showroom’s sales records.</li>
    <li><strong>Sign-in attempts:</strong> the mobile number, the internet (IP) address that asked for a code, a scrambled copy of the code and a count of wrong codes, to prevent abuse. Removed after a day.</li>
    <li><strong>Signed-in phones:</strong> when each was last used. Removed when you sign out, or after {{ session_days }} days without use.</li>
    <li><strong>Messages about your orders, requests and favourites:</strong> our sending queue keeps a copy for {{ outbox_days }} days.</li>
  </ul>
</section>
<section class="card stack">
  <h2>What stays on your phone</h2>
  <p>
    Your cart, saved spaces and recent searches are stored only on your phone, with a copy of the
    catalogue and your orders for use offline. The app sends us search words, filters and the products
    in your cart to get results and current prices. We do not save them to your account.
  </p>
</section>
<section class="card stack">
  <h2>Who sees it</h2>
  <ul class="bullets">
    <li><strong>Our staff</strong> see your name, number, orders and design requests. They may get an email about a new order or request, with the collector’s name and your notes.</li>
    <li><strong>Our SMS provider</strong> gets your number and the text of each SMS that we send you.</li>
    <li><strong>Our hosting and email providers</strong> store or carry this information for us.</li>
  </ul>
  <p>These web pages set one cookie, which protects their forms from misuse.</p>
</section>
<section class="card stack">
  <h2>Deleting your account</h2>
  <p>
    Deleting removes your name, number, favourites, design requests and notifications at once, and
    cancels orders that we have not yet confirmed. Orders stay in our records without your details,
    the collector’s name or your note. It does not recall emails already sent to staff, or change
    backups made earlier.
  </p>
  <p>In the app, open Account and choose Delete account. You can also do it here.</p>
  <a class="button outline" href="/delete-account">Delete your account</a>
</section>
<section class="card stack">
  <h2>Questions</h2>
  <p>You can change your name in the app. For a copy of your information, or anything else, ask at a showroom.</p>
  {% for showroom in showrooms %}
  <p>
    <strong>{{ showroom.name }}</strong><br>
    {{ showroom.address_line }}
    {% if showroom.phone %}<br><a href="tel:{{ showroom.phone | replace(' ', '') }}">{{ showroom.phone }}</a>{% endif %}
  </p>
  {% endfor %}
</section>
{% endblock %}
