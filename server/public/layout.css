* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: linear-gradient(var(--primary-container), var(--background) 280px) no-repeat
    var(--background);
}

body {
  display: flex;
  flex-direction: column;
  max-width: 1040px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 16px;
  color: var(--text-primary);
  font: 0.9375rem/1.4 var(--body-font);
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1,
h2 {
  font-family: var(--title-font);
  font-weight: 600;
  line-height: 1.2;
}

h1 {
  font-size: clamp(1.75rem, 4.5vw, 2.75rem);
  text-wrap: balance;
}

h2 {
  margin: 36px 0 12px;
  font-size: 1.3125rem;
}

a {
  color: var(--primary);
  text-underline-offset: 2px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: clamp(16px, 3vw, 32px) 0;
  font: 600 1.3125rem var(--title-font);
}

.site-header img {
  border-radius: 8px;
}

.site-footer {
  max-width: 560px;
  margin: 0 auto;
  padding: 48px 0 16px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

.site-footer a {
  display: inline-block;
  padding: 14px 8px;
  color: inherit;
}

.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.detail {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 28px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: 600 1rem var(--body-font);
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  opacity: 0.92;
}

.button:active {
  scale: 0.97;
}

.button-secondary {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text-primary);
}

.button-danger {
  background: var(--danger);
}
