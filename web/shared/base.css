@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f8fafc;
  --surface-raised: #f1f5f9;
  --border: #e2e8f0;
  --text: #1e293b;
  --text-secondary: #475569;
  --accent: #7c3aed;
  --accent-text: #6d28d9;
  --accent-tint: #7c3aed1a;
  --success: #047857;
  --warning: #92400e;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0f23;
    --surface: #1a1a2e;
    --surface-raised: #1e1e3f;
    --border: #2a2a4a;
    --text: #ffffff;
    --text-secondary: #b0b0c3;
    --accent-text: #a78bfa;
    --accent-tint: #a78bfa24;
    --success: #34d399;
    --warning: #fbbf24;
    --danger: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--accent-text);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}

body {
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
}

h1 {
  font-size: clamp(1.625rem, 5vw, 2.125rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.brand {
  display: inline-flex;
  gap: 0.5rem;
  align-items: center;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.brand::before {
  content: '';
  width: 1.75rem;
  height: 1.75rem;
  background: var(--accent-text);
  mask: url('logo.svg') center / contain;
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button,
.button-secondary,
.icon-button {
  display: inline-flex;
  gap: 0.5rem;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0 1.375rem;
  border: 0;
  border-radius: 999px;
  font: inherit;
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
  transition:
    filter 150ms,
    scale 150ms,
    background 150ms;
}
.button {
  background: var(--accent);
  color: #ffffff;
}
.button-secondary {
  background: var(--accent-tint);
  color: var(--accent-text);
}
.icon-button {
  padding: 0;
  background: none;
  color: var(--text-secondary);
}
.button:hover,
.button-secondary:hover {
  filter: saturate(1.3) brightness(0.95);
}
.icon-button:hover {
  background: var(--accent-tint);
  color: var(--text);
}
.button:active,
.button-secondary:active,
.icon-button:active {
  scale: 0.97;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.code-form {
  display: grid;
  gap: 1rem;
  max-width: 28rem;
  margin: 8vh auto 0;
  padding: 2.5rem clamp(1rem, 5vw, 2.5rem);
  border-radius: 20px;
  text-align: center;
}
.code-form::before {
  content: '';
  justify-self: center;
  width: 3.5rem;
  height: 3.5rem;
  background: var(--accent-text);
  mask: url('logo.svg') center / contain;
}
.code-form label {
  color: var(--text-secondary);
}
.code-field {
  position: relative;
  display: flex;
  gap: 0.5rem;
  margin-top: 0.5rem;
}
/* One real input lies over the six cells, so that typing, pasting and screen readers work as usual. */
.code-field input {
  position: absolute;
  inset: 0;
  width: 100%;
  font-size: 1rem;
  opacity: 0;
}
.code-cell {
  display: grid;
  flex: 1;
  place-items: center;
  height: 3.75rem;
  border: 1px solid color-mix(in srgb, var(--text-secondary) 45%, transparent);
  border-radius: 12px;
  background: var(--background);
  font-size: 1.625rem;
  font-weight: 700;
}
.code-cell:nth-of-type(3) {
  margin-right: 0.5rem;
}
.code-field:focus-within .code-cell.is-current {
  outline: 2px solid var(--accent-text);
  outline-offset: -1px;
}
.code-error {
  color: var(--danger);
  font-size: 0.875rem;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    transition: none !important;
    animation: none !important;
  }
}
