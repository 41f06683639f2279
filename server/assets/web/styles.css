@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: #1976d2;
  --on-primary: #ffffff;
  --primary-text: #1565c0;
  --primary-tint: #e8f1fb;
  --background: #f5f5f5;
  --card: #ffffff;
  --border: #e4e6e9;
  --input-border: #8c939b;
  --text: #212529;
  --secondary-text: #666c73;
  --success-text: #1e7a34;
  --success-tint: #e6f4e9;
  --warning-text: #9a5400;
  --warning-tint: #fff3dc;
  --error-text: #c62828;
  --error-tint: #fdeaea;
  --radius: 12px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary-text: #7db8f5;
    --primary-tint: #17293c;
    --background: #121212;
    --card: #1e1e1e;
    --border: #303234;
    --input-border: #6c7176;
    --text: #ececec;
    --secondary-text: #a0a4a8;
    --success-text: #7fd08f;
    --success-tint: #18301e;
    --warning-text: #ffbd66;
    --warning-tint: #382a12;
    --error-text: #ff8a80;
    --error-tint: #3b1c1c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary-text);
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

/* Page structure */

.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--card);
}

.site-header nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  max-width: 720px;
  min-height: 64px;
  margin: 0 auto;
  padding: 0 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-right: auto;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

main {
  display: grid;
  gap: 24px;
  grid-template-columns: minmax(0, 1fr);
  max-width: 720px;
  margin: 0 auto;
  padding: 32px 16px 48px;
}

main.narrow {
  max-width: 472px;
  padding-top: clamp(24px, 10vh, 96px);
}

.stack {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
}

.stack.tight {
  gap: 8px;
}

.columns {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  align-items: start;
}

.card {
  padding: 24px;
  border-radius: var(--radius);
  background: var(--card);
}

.secondary {
  color: var(--secondary-text);
}

.small {
  font-size: 0.875rem;
}

/* Lists */

.list {
  padding: 0;
  border-radius: var(--radius);
  background: var(--card);
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 16px;
}

.row + .row {
  border-top: 1px solid var(--border);
}

.row-content {
  flex: 1 1 104px;
  min-width: 0;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius);
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 1.125rem;
  font-weight: 700;
}

.chip {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

/* Messages */

.alert {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--primary-tint);
  color: var(--primary-text);
}

.alert.success,
.chip.success {
  background: var(--success-tint);
  color: var(--success-text);
}

.alert.warning,
.chip.warning {
  background: var(--warning-tint);
  color: var(--warning-text);
}

.alert.error {
  background: var(--error-tint);
  color: var(--error-text);
}

/* Text to copy: one click selects all of it. */
.value {
  padding: 12px 16px;
  border: 1px dashed var(--input-border);
  border-radius: var(--radius);
  background: var(--background);
  font-weight: 600;
  user-select: all;
}

pre.value {
  font-size: 0.8125rem;
  font-weight: 400;
  white-space: pre-wrap;
}

.card.empty {
  padding-block: 56px;
  text-align: center;
}

/* Support console */

.tabs {
  display: flex;
  gap: 8px;
}

.tabs a {
  padding: 10px 20px;
  border-radius: 999px;
  background: var(--card);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.tabs [aria-current='page'] {
  background: var(--primary);
  color: var(--on-primary);
}

.thread {
  position: relative;
}

.thread a {
  color: inherit;
  text-decoration: none;
}

.thread:hover a {
  text-decoration: underline;
}

/* Extends the link over its row. */
.thread a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.messages {
  display: flex;
  flex-direction: column;
  gap: 16px;
  list-style: none;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  max-width: 85%;
}

.message img {
  display: block;
  width: auto;
  max-width: 100%;
  height: auto;
  max-height: 320px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
}

.bubble {
  padding: 10px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--background);
  white-space: pre-wrap;
}

.reply {
  align-items: flex-end;
  align-self: flex-end;
}

.reply .bubble {
  border-radius: 18px 18px 6px;
  background: var(--primary);
  color: var(--on-primary);
}

textarea {
  resize: vertical;
}

/* Forms */

.field {
  display: grid;
  gap: 4px;
  grid-template-columns: minmax(0, 1fr);
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius);
  background: var(--card);
  color: inherit;
  font: inherit;
}

select {
  padding-right: 40px;
  background: var(--card) url('chevron.svg') no-repeat right 12px center;
  text-overflow: ellipsis;
  appearance: none;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

[aria-invalid='true'] {
  border-color: var(--error-text);
  outline-color: var(--error-text);
}

input[autocomplete='one-time-code'] {
  font-size: 1.875rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  letter-spacing: 0.25em;
  text-align: center;
}

.field-error {
  color: var(--error-text);
  font-size: 0.875rem;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: var(--radius);
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.tonal {
  background: var(--primary-tint);
  color: var(--primary-text);
}

.button.plain {
  min-height: 44px;
  padding: 8px 0;
  background: none;
  color: var(--primary-text);
  font-size: 0.875rem;
}

.button.danger {
  color: var(--error-text);
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  opacity: 0.75;
}

@media (max-width: 520px) {
  .site-header .secondary {
    display: none;
  }

  .card {
    padding: 20px 16px;
  }
}
