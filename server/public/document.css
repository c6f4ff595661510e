/* Legal text, the account deletion forms and status pages. */

.document {
  max-width: 640px;
  margin: 16px auto 0;
  font-size: 1rem;
  line-height: 1.55;
}

.document > :is(p, ul),
.document li {
  margin-top: 12px;
}

.document ul {
  padding-left: 20px;
}

.document li::marker {
  color: var(--primary);
}

.lead {
  font-size: 1.0625rem;
}

.notice {
  padding: 16px;
  border-radius: 16px;
  background: var(--sponsored-container);
  color: var(--sponsored);
  font-size: 0.9375rem;
  text-align: left;
}

.notice a {
  color: inherit;
}

.definitions {
  padding: 0 20px;
}

.definitions dt {
  padding-top: 16px;
  font-weight: 600;
}

.definitions dd {
  padding: 2px 0 16px;
  color: var(--text-secondary);
}

.definitions dd + dt {
  border-top: 1px solid var(--border);
}

.form {
  display: grid;
  gap: 8px;
  margin: 24px 0 16px;
  padding: 20px;
}

.form label {
  font-size: 0.8125rem;
  font-weight: 600;
}

.form input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.form input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.form .code-input {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}

.form .button {
  margin-top: 4px;
}

.field-error {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.status {
  display: grid;
  justify-items: center;
  gap: 16px;
  max-width: 520px;
  margin: 12vh auto 0;
  color: var(--text-secondary);
  text-align: center;
}

.status h1 {
  color: var(--text-primary);
}

.status-symbol {
  display: grid;
  place-items: center;
  width: 128px;
  height: 128px;
  border: 20px solid var(--primary-container);
  border-radius: 50%;
  background: var(--surface);
  color: var(--primary);
  font-size: 40px;
}
