.notice {
  display: flex;
  gap: var(--space-sm);
  padding: var(--space-md);
  border-radius: var(--radius-control);
  animation: enter var(--entrance);
}

.notice p {
  color: var(--color-text);
  font: var(--font-note);
  white-space: pre-wrap;
}

.receipt {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-inset);
  animation: enter var(--entrance);
}

.receipt-header {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.receipt blockquote {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-card);
  white-space: pre-wrap;
}

.receipt p {
  color: var(--color-text-secondary);
  font: var(--font-note);
}

.message-page {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: var(--space-xl);
  min-height: 100%;
  padding: var(--space-lg);
  background: var(--backdrop);
}

.message-card {
  display: grid;
  gap: var(--space-xl);
  width: min(100%, var(--size-dialog-width));
  padding: var(--space-xxl) var(--space-xl);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  text-align: center;
  text-wrap: balance;
  animation: enter var(--entrance);
}

.message-card .tile {
  --size-icon: calc(var(--size-hero-tile) / 2);
  justify-self: center;
  width: var(--size-hero-tile);
}

.message-card p {
  margin-top: var(--space-sm);
  color: var(--color-text-secondary);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-label);
}

.wordmark img {
  width: var(--size-icon-small);
}

#app:not(:empty) + .loading {
  display: none;
}

.loading-status {
  display: grid;
  flex: 1;
  align-content: center;
  justify-items: center;
  gap: var(--space-lg);
  color: var(--color-text-secondary);
}

.loading-status .logo {
  width: var(--size-hero-tile);
  padding: calc(var(--size-hero-tile) / 4);
}

.skeleton {
  height: var(--size-field);
  border-radius: var(--radius-control);
  background: var(--color-track);
  animation: pulse 800ms infinite alternate;
}

.skeleton-title {
  width: min(60%, var(--size-side-menu-width));
  height: var(--space-xl);
  margin-top: var(--space-xs);
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
