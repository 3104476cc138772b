<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>Sign in to Dayleaf</title>
  <link rel="icon" href="/icon.png">
  <style nonce="{{ nonce }}">
    {% include "page.css" %}
    body {
      display: grid;
      min-height: 100dvh;
      place-items: center;
      background-image: radial-gradient(circle 300px at 50% calc(50% - 170px), #43d69b38, transparent);
    }
    main { max-width: 380px; text-align: center; }
    img { margin-bottom: 24px; border-radius: 28px; }
    section:not(.card) p { text-wrap: balance; }
    h2 { margin: 0 0 4px; font-size: 15px; }
    .button { margin-top: 28px; }
    .card { margin-top: 28px; text-align: left; }
  </style>
</head>
<body>
  <main>
    <img src="/icon.png" width="96" height="96" alt="">
    <section id="complete-link" hidden>
      <h1>Almost there</h1>
      <p>Finish signing in on the phone where you use Dayleaf.</p>
      <a id="open-app" class="button" href="{{ app_link_url }}">Open Dayleaf</a>
    </section>
    <section id="incomplete-link">
      <h1>This link didn't open</h1>
      <p>Open it again from the e-mail, or ask for a new one in the app.</p>
    </section>
    <section class="card">
      <h2>On a computer, or nothing happens?</h2>
      <p>Open Dayleaf on your phone and type the 6-digit code from the same e-mail.</p>
    </section>
  </main>
  <script nonce="{{ nonce }}">
    if (/^#token=[\w-]+$/.test(location.hash)) {
      document.getElementById('open-app').href += location.hash;
      document.getElementById('complete-link').hidden = false;
      document.getElementById('incomplete-link').hidden = true;
    }
  </script>
</body>
</html>
