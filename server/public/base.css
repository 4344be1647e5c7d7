:root {
  --page: #ffffff;
  --surface: #f7f8fa;
  --line: #e5e7eb;
  --text: #111827;
  --muted: #6b7280;
  --accent: #047857;
  --on-accent: #ffffff;
  --accent-tint: #ecfdf5;
  --brand-text: #064e3b;
  --check: rgb(16 185 129 / 16%);
  --danger: #b91c1c;
  --danger-tint: #fef2f2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f1512;
    --surface: #18201d;
    --line: #313d38;
    --text: #f1f5f3;
    --muted: #a3b1aa;
    --accent: #4adea4;
    --on-accent: #06231a;
    --accent-tint: #12352a;
    --brand-text: #ecfdf5;
    --check: rgb(16 185 129 / 10%);
    --danger: #fb8a8a;
    --danger-tint: #381a1a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 'Nunito Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

/* A sheet that overlaps the header. */
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: 40rem;
  margin: -28px auto 0;
  padding: clamp(16px, 4vw, 32px);
  border-radius: 28px 28px 0 0;
  background: var(--page);
}

h1 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.25;
}

ul {
  padding: 0;
  list-style: none;
}

a {
  color: var(--accent);
  font-weight: 700;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 8px;
  font-size: 0.8125rem;
}

footer a {
  padding: 13px 8px;
  color: var(--muted);
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 16px 16px 44px;
  background:
    linear-gradient(var(--check) 50%, transparent 0) top / 56px 56px,
    linear-gradient(90deg, var(--check) 50%, transparent 0) top / 56px 56px,
    var(--accent-tint);
  color: var(--brand-text);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.25;
}

.brand strong {
  display: block;
  font-size: 1.25rem;
  font-weight: 800;
}

.label {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.caption {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 800;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.secondary {
  border-color: var(--line);
  background: none;
  color: var(--text);
}

.button.danger {
  background: var(--danger);
}
