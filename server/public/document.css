/* Legal texts, forms and notices. */

.brand {
  flex-direction: column;
  padding-block: 36px 56px;
  text-align: center;
}

.brand img {
  width: 64px;
  height: 64px;
}

h1 {
  margin-top: 8px;
}

h2 {
  margin: 12px 0 -6px;
  font-size: 1.125rem;
  font-weight: 800;
}

form {
  display: grid;
  gap: 8px;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--muted);
  border-radius: 16px;
  background: none;
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

form .button:not(:first-child) {
  margin-top: 8px;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}

.callout {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--accent-tint);
  color: var(--brand-text);
  font-weight: 600;
}

.callout.warning {
  background: var(--danger-tint);
  color: var(--danger);
}

.notice {
  display: grid;
  gap: 16px;
  max-width: 24rem;
  margin: 40px auto;
  text-align: center;
  text-wrap: balance;
}

.notice p {
  margin-bottom: 8px;
  color: var(--muted);
}
