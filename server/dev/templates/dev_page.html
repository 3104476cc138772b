<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Dayleaf development</title>
  <link rel="icon" href="/icon.png">
  <style>
    {% include "page.css" %}
    main { max-width: 640px; margin: auto; }
    h2 { margin: 32px 0 12px; font-size: 20px; }
    h2 + p { margin-bottom: 12px; }
    a, summary { color: var(--accent); cursor: pointer; }
    iframe { width: 100%; height: 640px; margin-top: 12px; border: 0; border-radius: 16px; }
    summary { margin-top: 12px; }
    .card { margin-bottom: 12px; overflow-wrap: anywhere; }
    .row { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; }
    .row > div { flex: 1 1 190px; }
    .row + .row { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--separator); }
    .button { padding: 10px 20px; font-size: 15px; }
    .code { font-size: 20px; letter-spacing: 0.1em; user-select: all; }
  </style>
</head>
<body>
  <main>
    <h1>Dayleaf development</h1>
    <p>Mail is kept here instead of being sent. <a href="/dev">Refresh</a> or <a href="{{ preview_url }}">open the preview</a>.</p>

    <h2>Test logins</h2>
    <p>A browser profile acts as one phone, and ignores links while signed in. For another account, sign out under You, or use a private window. Members find the professional as “{{ professional_name }}”.</p>
    <section class="card">
      {% for role, email in email_by_role.items() %}
      {% set role_name = role.replace("_", " ") %}
      <div class="row">
        <div><strong>{{ role_name | capitalize }}</strong><p>{{ email }}</p></div>
        <a class="button" href="/dev/sign-in/{{ role }}" aria-label="Sign in as {{ role_name }}">Sign in</a>
      </div>
      {% endfor %}
      <div class="row">
        <div><strong>Employer code</strong><p>For the sign-in screen, or You › Employer</p></div>
        <strong class="code">{{ join_code }}</strong>
      </div>
    </section>

    <h2>Outbox</h2>
    {% for mail in mails %}
    <article class="card">
      <div class="row">
        <div><strong>{{ mail.subject }}</strong><p>{{ mail.to }}</p></div>
        <strong class="code">{{ mail.code }}</strong>
        {% if mail.link %}
        <a class="button" href="{{ preview_url }}/#token={{ mail.token }}">Open in preview</a>
        {% endif %}
      </div>
      <details>
        <summary>Show the e-mail</summary>
        <iframe title="{{ mail.subject }}" srcdoc="{{ '<base target=_top>' ~ mail.html }}"></iframe>
      </details>
    </article>
    {% else %}
    <p class="card">No mail yet. Ask for a sign-in link in the app, then refresh.</p>
    {% endfor %}
  </main>
</body>
</html>
