.stage {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.stage-header {
  z-index: 1;
  display: flex;
  align-items: flex-start;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-lg) 0;
  pointer-events: none;
}

.titles {
  flex: 1;
}

.eyebrow {
  color: var(--color-text-muted);
  font: var(--font-caption);
}

.long-name {
  font: var(--font-subheading);
}

.logo {
  width: var(--size-touch-target);
  aspect-ratio: 1;
  padding: calc(var(--size-touch-target) / 4);
  border-radius: 30%;
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}

/* The part of the stage that the header and the toolbar leave free. */
.frame {
  flex: 1;
  min-height: max(200px, 34vh);
  margin-top: var(--space-xs);
}

canvas,
.dimension-lines {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

canvas {
  cursor: grab;
  touch-action: none;
}

canvas:active {
  cursor: grabbing;
}

canvas:focus-visible {
  border-radius: var(--radius-card);
  outline-offset: calc(-1 * var(--space-sm));
}

.dimension-lines {
  pointer-events: none;
}

/* Out of the flow, because its size follows the frame's. */
.drawing {
  position: absolute;
}

.hint {
  z-index: 1;
  padding: 0 var(--space-lg);
  color: var(--color-text-secondary);
  font: var(--font-caption);
  text-align: center;
  pointer-events: none;
}

.toolbar {
  z-index: 1;
  display: flex;
  align-self: center;
  gap: calc(var(--space-xs) / 2);
  margin: var(--space-sm) 0 var(--space-md);
  padding: var(--space-xs);
  border-radius: var(--radius-control);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  color: var(--color-text-secondary);
  font: var(--font-label);
}

.toolbar button {
  gap: var(--space-xs);
  padding: 0 var(--space-sm);
  border-radius: var(--radius-tile);
}

.camera-buttons {
  display: flex;
  margin-left: calc(var(--space-xs) / 2);
  border-left: 1px solid var(--color-divider);
}

@media (max-width: 23em) {
  .toggle-label {
    display: none;
  }
}
