@import '../base.css';

:root {
  color-scheme: light dark;
}

body {
  background: var(--background);
  color: var(--text);
  font: 14px/20px Inter-Regular;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 16px;
}

iframe {
  flex: none;
  border: 8px solid light-dark(#11161f, #39445a);
  border-radius: 52px;
  background: var(--card);
  box-shadow: 0 24px 60px rgb(13 30 60 / 25%);
}

.panel {
  flex: 1 1 280px;
  max-width: 600px;
}

h1 {
  margin: 24px 0 20px;
  font: 28px/36px Literata-SemiBold;
}

h1 small {
  margin-left: 4px;
  color: var(--text-secondary);
  font: 14px Inter-Medium;
}

.sections {
  columns: 280px;
  column-gap: 12px;
}

section {
  margin-bottom: 12px;
  padding: 14px 16px 10px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
  overflow-wrap: anywhere;
}

h2 {
  margin: 0 0 4px;
  color: var(--text-secondary);
  font: 13px/18px Inter-SemiBold;
}

p {
  margin: 6px 0;
  color: var(--text-secondary);
  font-size: 13px;
}

p[role='alert'] {
  max-width: 140px;
  color: var(--error);
}

code {
  flex: none;
  color: var(--text);
  font-family: Inter-SemiBold;
  user-select: all;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 42px;
}

form {
  flex: none;
  text-align: right;
}

button,
select,
input[type='text'] {
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  font: inherit;
}

button {
  background: var(--primary-container);
  color: var(--primary);
  font-family: Inter-SemiBold;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.96);
}

button:disabled {
  opacity: 0.5;
}

select,
input[type='text'] {
  min-width: 0;
  padding: 0 8px;
  border: 1px solid var(--divider);
  background: var(--card);
  color: inherit;
}

input[type='text'] {
  flex: 1;
  text-overflow: ellipsis;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, var(--card) 9px, transparent 10px) left /
    24px no-repeat var(--text-secondary);
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--primary);
  background-position: right;
}

.notification {
  display: grid;
  width: 100%;
  margin: 6px 0;
  padding: 10px 12px;
  color: var(--text);
  font-family: inherit;
  text-align: left;
}

.notification small {
  color: var(--primary);
  font: 12px/18px Inter-Medium;
}

.notification strong {
  font: 14px/20px Inter-SemiBold;
}
