:root {
  color-scheme: light dark;
  --background: #f3f5f2;
  --surface: #ffffff;
  --foreground: #131715;
  --muted: #5c6660;
  --separator: #dfe4df;
  --accent: #0a7550;
  --accent-foreground: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #070908;
    --surface: #161a18;
    --foreground: #f6f9f7;
    --muted: #9ca7a1;
    --separator: #2a302d;
    --accent: #43d69b;
    --accent-foreground: #04150e;
  }
}

body {
  box-sizing: border-box;
  margin: 0;
  padding: 32px 16px;
  background: var(--background);
  color: var(--foreground);
  font:
    15px/1.5 Inter,
    system-ui,
    sans-serif;
}

h1 {
  margin: 0 0 8px;
  font-size: 30px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p {
  margin: 0;
  color: var(--muted);
}

.card {
  padding: 20px;
  border-radius: 24px;
  background: var(--surface);
}

.button {
  display: block;
  padding: 14px 24px;
  border-radius: 26px;
  background: var(--accent);
  color: var(--accent-foreground);
  font-size: 16px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}
