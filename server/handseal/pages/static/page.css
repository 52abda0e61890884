:root {
  --background: #ffffff;
  --surface: #f3f3f5;
  --surface-strong: #e4e4e9;
  --surface-selected: #ffffff;
  --separator: #dcdce1;
  --text-primary: #111113;
  --text-secondary: #5f6068;
  --success: #08754e;
  --success-surface: #e1f3ea;
  --warning: #965700;
  --warning-surface: #fff0d1;
  --error: #be241a;
  --error-surface: #fdeae8;
  --info: #0b5cc7;
  --info-surface: #e3eefd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #1c1c1e;
    --surface-strong: #2e2e32;
    --surface-selected: #48484e;
    --separator: #36363b;
    --text-primary: #ffffff;
    --text-secondary: #a8a8b0;
    --success: #3dd698;
    --success-surface: #0f3024;
    --warning: #ffc053;
    --warning-surface: #38290c;
    --error: #ff8177;
    --error-surface: #3a1512;
    --info: #7db7ff;
    --info-surface: #122946;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  padding: 0 20px 40px;
  background: var(--background);
  color: var(--text-primary);
  font:
    1.0625rem/1.3 -apple-system,
    Inter,
    system-ui,
    sans-serif;
  font-variant-ligatures: no-contextual;
  overflow-wrap: anywhere;
}

ul {
  list-style: none;
}
a {
  color: inherit;
}
h1 {
  font-size: 2.125rem;
  line-height: 1.18;
  letter-spacing: -0.02em;
}
h2 {
  margin: 24px 0 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

:focus-visible,
#file:focus-visible + .button {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}

.visually-hidden,
.icon-definitions {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.column {
  max-width: 520px;
  margin-inline: auto;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  max-width: 1040px;
  margin: auto;
  padding: 12px 0;
}
.site-header a {
  display: flex;
  align-items: center;
  min-height: 44px;
  text-decoration: none;
}
.brand {
  gap: 8px;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}
nav {
  display: flex;
  border-radius: 22px;
  background: var(--surface);
}
nav a {
  justify-content: center;
  min-width: 44px;
  border: 3px solid var(--surface);
  border-radius: 22px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
nav a[aria-current] {
  background: var(--surface-selected);
  color: var(--text-primary);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 56px;
  padding: 8px 20px;
  border: 0;
  border-radius: 28px;
  background: var(--text-primary);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
  transition: transform 100ms;
}
.button:hover {
  opacity: 0.88;
}
.button:active {
  transform: scale(0.97);
}
.secondary-button {
  margin-top: 20px;
  background: var(--surface);
  color: var(--text-primary);
}

.picker {
  margin-top: 24px;
  border-radius: 20px;
}
.picker p {
  margin-top: 12px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.4;
  text-align: center;
}
.drop-hint {
  display: none;
}

@media (hover: hover) and (min-width: 600px) {
  .picker {
    padding: 24px;
    border: 1.5px dashed var(--separator);
  }
  .picker.dragging {
    border-color: var(--info);
    background: var(--info-surface);
  }
  .drop-hint {
    display: inline;
  }
}

.card {
  padding: 0 16px;
  border-radius: 20px;
  background: var(--surface);
}
.row {
  padding: 12px 0;
}
.card > li + li,
details .row:not(summary) {
  border-top: 1px solid var(--separator);
}
.with-icon {
  display: flex;
  gap: 12px;
}
.label {
  margin-bottom: 2px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.value {
  font-weight: 600;
}
.secondary {
  margin-top: 2px;
  color: var(--text-secondary);
  font-size: 0.9375rem;
}
.hash {
  max-width: 36ch;
  font:
    0.8125rem/1.54 ui-monospace,
    Menlo,
    Consolas,
    'Noto Sans Mono',
    monospace;
  user-select: all;
}
.hash span {
  display: inline-block;
  margin-right: 0.6ch;
}
summary {
  color: var(--text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.6;
  cursor: pointer;
}

footer {
  margin-top: 24px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.4;
}
footer p + p {
  margin-top: 8px;
}

@media (prefers-reduced-motion: reduce) {
  .button:active {
    transform: none;
  }
}
