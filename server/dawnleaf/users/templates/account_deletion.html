<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Dawnleaf</title>
    <style>
      {% include "account_deletion.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 96 96" width="64" height="64" aria-hidden="true">
        <path d="M27 47a21 21 0 1 1 42 0c-9 0-16 3-21 8c-5-5-12-8-21-8z" fill="#FFC857" />
        <path d="M48 10v8M22 20l5 6M74 20l-5 6" stroke="#FFC857" stroke-width="4" stroke-linecap="round" />
        <path d="M10 54c14-5 27-2 36 7v24c-9-8-22-11-36-7zM86 54c-14-5-27-2-36 7v24c9-8 22-11 36-7z" fill="#FFFFFF" />
      </svg>
      <div>Dawnleaf</div>
    </header>
    <main>
      {% if is_deleted %}
      <h1>Your account is deleted</h1>
      <p>Your profile, books, tips, history and insights are gone. Thank you for reading with us.</p>
      {% else %}
      <h1>Delete your account</h1>
      <p>
        This permanently removes your profile, books, tips, history and insights. To keep a copy,
        first export your library from Settings in the app.
      </p>
      {% endif %}
      <p class="notice">
        Deleting an account doesn’t cancel Dawnleaf Pro. To stop being charged, cancel in
        <a href="https://play.google.com/store/account/subscriptions">Google&nbsp;Play</a> or the
        <a href="https://apps.apple.com/account/subscriptions">App&nbsp;Store</a>.
      </p>
      {% if not is_deleted %}
      <form method="post">
        {% if error %}
        <p class="error" role="alert">
          {% if error == "invalid_credentials" %}That e-mail or password isn’t right.{% endif %}
          {% if error == "too_many_attempts" %}Too many attempts. Try again in 15 minutes.{% endif %}
          {% if error == "unconfirmed" %}Tick the box to confirm.{% endif %}
          Nothing was deleted.
        </p>
        {% endif %}
        <label class="field">
          E-mail
          <input name="email" type="email" autocomplete="username" value="{{ email }}" required />
        </label>
        <label class="field">
          Password
          <input name="password" type="password" autocomplete="current-password" required />
        </label>
        <label class="confirmation">
          <input name="is_confirmed" type="checkbox" value="true" required />
          I understand that this can’t be undone.
        </label>
        <button>Delete my account</button>
        <p class="hint">Forgot your password? Reset it on the app’s sign-in screen.</p>
      </form>
      {% endif %}
    </main>
  </body>
</html>
