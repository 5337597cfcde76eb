:root {
  --font-family: -apple-system, BlinkMacSystemFont, Roboto, 'Segoe UI', system-ui, sans-serif;
  --entrance: calc(var(--motion-entrance-ms) * 1ms) ease-out;
  --backdrop: linear-gradient(var(--color-viewport-top), var(--color-viewport-bottom));
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html,
body,
#app:not(:empty) {
  height: 100%;
}

body {
  background: var(--color-viewport-top);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}

h1 {
  font: var(--font-heading);
}

h2 {
  font: var(--font-subheading);
}

strong {
  display: block;
  font: var(--font-label);
}

ul {
  list-style: none;
}

.caption {
  color: var(--color-text-muted);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
}

.page {
  display: flex;
  flex-direction: column;
  min-height: 100%;
  background: var(--backdrop);
}

:focus-visible {
  outline: var(--size-option-border) solid var(--color-accent);
  outline-offset: var(--size-option-border);
}

[tabindex='-1']:focus {
  outline: none;
}

@keyframes enter {
  from {
    opacity: 0;
    transform: translateY(var(--space-sm));
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
