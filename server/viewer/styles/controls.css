button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  transition: transform calc(var(--motion-press-ms) * 1ms);
}

button:active {
  transform: scale(var(--motion-press-scale));
}

button[aria-disabled='true'] {
  opacity: 0.5;
  pointer-events: none;
}

.button {
  gap: var(--space-sm);
  min-height: var(--size-button);
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-control);
  font: var(--font-subheading);
}

.primary {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.secondary,
button[aria-pressed='true'] {
  background: var(--color-accent-tint);
  color: var(--color-accent-text);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.95);
  }

  button:not(.button, [aria-pressed='true']):hover {
    background: var(--color-track);
  }
}

.icon {
  display: flex;
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
}

.ionicon {
  width: 100%;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 36px;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  aspect-ratio: 1;
  border-radius: 30%;
  background: var(--color-accent-tint);
  color: var(--color-accent-text);
}

.success {
  background: var(--color-success-tint);
  color: var(--color-success);
}

.violet {
  background: var(--color-violet-tint);
  color: var(--color-violet);
}

.warning {
  background: var(--color-warning-tint);
  color: var(--color-warning-text);
}

.danger {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}

.comment {
  width: 100%;
  min-height: var(--size-field);
  padding: calc(var(--space-md) + var(--size-field-border)) var(--space-lg);
  border: var(--size-field-border) solid var(--color-field-border);
  border-radius: var(--radius-control);
  background: var(--color-card);
  color: inherit;
  font: inherit;
  resize: none;
}

/* It grows with text and not with focus, so that no button moves while it is being pressed. */
.comment:not(:placeholder-shown) {
  min-height: 6rem;
}

.comment::placeholder {
  color: var(--color-text-muted);
  opacity: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.comment:focus-visible {
  outline-offset: calc(-1 * var(--size-field-border));
}

.comment[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.field-error {
  color: var(--color-danger);
  font: var(--font-caption);
}
