<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Pay Dayleaf</title>
  <link rel="icon" href="/icon.png">
  <style>
    {% include "page.css" %}
    body { font-family: Inter, -apple-system, Roboto, Arial, sans-serif; }
    main { max-width: 400px; margin: 0 auto; }
    header { margin-bottom: 28px; text-align: center; }
    img { margin-bottom: 12px; border-radius: 16px; }
    h1 { margin: 2px 0; font-size: 44px; }
    h2 { margin: 0 4px 8px; font-size: 15px; }
    .card { padding: 4px 20px; }
    label { display: flex; gap: 14px; align-items: center; padding: 14px 0; cursor: pointer; }
    label + label { border-top: 1px solid var(--separator); }
    label span { flex: 1; }
    strong { display: block; font-size: 16px; font-weight: 600; }
    small { color: var(--muted); font-size: 13px; }
    svg { flex: none; padding: 9px; border-radius: 12px; background: var(--background); color: var(--accent); }
    input { width: 22px; height: 22px; margin: 0; accent-color: var(--accent); }
    .button { box-sizing: border-box; width: 100%; margin-top: 24px; border: 0; font-family: inherit; line-height: 1.5; cursor: pointer; }
    a.button { margin: 4px 0 8px; background: none; color: var(--accent); }
    .note { font-size: 13px; text-align: center; }
  </style>
</head>
<body>
  <main>
    <header>
      <img src="/icon.png" width="56" height="56" alt="">
      <p>Pay Dayleaf</p>
      <h1>{{ amount }}</h1>
      <p>{{ checkout.reference }}</p>
    </header>
    <form method="post" action="/dev/checkout/success?{{ query_string }}">
      <h2 id="method">Pay with</h2>
      <div class="card" role="radiogroup" aria-labelledby="method">
        {% for choice, title, detail, icon_path in [
          ("success", "Card ending 4242", "Approved at once", "M2 10h20M4 5h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2"),
          ("failure", "Card ending 0002", "Declined", "M9 9l6 6m0-6l-6 6M4 5h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2"),
          ("delay", "Bank transfer", "Approved after %d seconds" % delay_seconds, "M3 21h18M6 17v-5m6 5v-5m6 5v-5M3 8l9-5 9 5z"),
        ] %}
        <label>
          <svg width="22" height="22" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><path d="{{ icon_path }}"/></svg>
          <span><strong>{{ title }}</strong><small>{{ detail }}</small></span>
          <input type="radio" name="choice" value="/dev/checkout/{{ choice }}?{{ query_string }}" onchange="form.action = value" autocomplete="off" {{ "checked" if loop.first else "" }}>
        </label>
        {% endfor %}
      </div>
      <button class="button">Pay {{ amount }}</button>
    </form>
    <a class="button" href="{{ checkout.return_url }}">Back to Dayleaf</a>
    <p class="note">Test checkout. No money moves.</p>
  </main>
</body>
</html>
