<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Sitwith</title>
    <style>
      :root { color-scheme: light dark; --background: #f6f5f5; --surface: #fff; --text: #21141b; --secondary: #655c61; --accent: #8f1a5b; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #161014; --surface: #221a1f; --text: #f4eef1; --secondary: #b5a9af; --accent: #f09ac6; }
      }
      body { max-width: 40rem; margin: 0 auto; padding: 24px 16px 40px; background: var(--background); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
      header { color: var(--accent); font-weight: 700; }
      h1 { margin: 4px 0 20px; font-size: 1.75rem; line-height: 1.25; }
      h2 { margin: 0; font-size: 1.05rem; }
      section { margin-top: 12px; padding: 16px; border-radius: 12px; background: var(--surface); }
      p, ul { margin: 8px 0 0; color: var(--secondary); }
      ul { padding-left: 20px; }
      a { color: var(--accent); }
    </style>
  </head>
  <body>
    <header>Sitwith</header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
