@import "/fonts/dm-sans/index.css";
@import "/fonts/fraunces/index.css";
@import "/assets/theme.css";
@import "/assets/layout.css";

:root {
  color-scheme: light dark;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.figure {
  font-size: 1.5rem;
  font-weight: 600;
}

.shop main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-content: start;
  align-items: center;
  gap: 24px 48px;
}

.shop img {
  width: 100%;
  border-radius: 20px;
}

.lead {
  margin: 8px 0 24px;
  color: var(--text-secondary);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 16px;
}

.card {
  padding: 20px;
}

.card h2 {
  margin: 0;
}

.card ul {
  margin-top: 4px;
  padding: 0;
}

.card li {
  display: grid;
  padding: 10px 0;
}

.card li + li {
  border-top: 1px solid var(--border);
}

.card .figure {
  color: var(--primary);
  letter-spacing: 0.12em;
}

.copyable {
  user-select: all;
}

label {
  font-size: 0.8125rem;
  font-weight: 600;
}

input,
select {
  width: 100%;
  height: 44px;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: 0.9375rem var(--body-font);
  text-overflow: ellipsis;
}

form .button {
  min-height: 44px;
  margin-top: auto;
}

form .button:disabled {
  opacity: 0.5;
  cursor: progress;
}

output {
  min-height: 2lh;
  color: var(--organic);
  font-size: 0.8125rem;
  font-weight: 600;
}

output.failure {
  color: var(--danger);
}
