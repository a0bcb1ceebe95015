:root {
  color-scheme: light dark;
  --background: #f4f6fa;
  --card: #ffffff;
  --text: #18212f;
  --text-secondary: #5a6577;
  --input-border: #7f8a9b;
  --primary: #1565c0;
  --accent: #8a5200;
  --accent-container: #fff2d9;
  --error: #c62828;
  --header: linear-gradient(#0d3c7a, #1565c0);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f141c;
    --card: #1a212d;
    --text: #e8ecf3;
    --text-secondary: #9da9bb;
    --input-border: #6b778a;
    --primary: #8ab9f5;
    --accent: #f7c566;
    --accent-container: #33290f;
    --error: #ff8a80;
    --header: linear-gradient(#0a1e3c, #123f78);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 Inter, system-ui, sans-serif;
}

header,
h1 {
  font: 600 1.5rem/1.25 Literata, Georgia, serif;
}

header {
  padding: 32px 16px 72px;
  background: var(--header);
  color: #ffffff;
  font-size: 1.875rem;
  text-align: center;
}

main,
form {
  display: grid;
  gap: 16px;
}

main {
  width: min(100% - 32px, 28rem);
  margin: -44px auto 32px;
  padding: 24px 20px;
  border-radius: 16px;
  background: var(--card);
}

p {
  color: var(--text-secondary);
}

a {
  color: inherit;
  font-weight: 600;
}

.notice,
.error {
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 0.875rem;
}

.notice {
  background: var(--accent-container);
  color: var(--accent);
}

.error {
  border: 1px solid;
  color: var(--error);
}

.field {
  display: grid;
  gap: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

.field input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  font-family: inherit;
  font-size: 1rem;
}

.field input {
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: none;
  color: inherit;
}

.confirmation {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}

.confirmation input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

button {
  border: 0;
  border-radius: 14px;
  background: var(--error);
  color: var(--card);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.hint {
  font-size: 0.8125rem;
  text-align: center;
}
