/* On a wide window the sheet is a side panel. */
@media (min-width: 40em) and (orientation: landscape) {
  .page {
    flex-direction: row;
    height: 100%;
  }

  .frame {
    min-height: 0;
  }

  .sheet {
    flex: 0 0 min(48%, var(--size-side-panel-width));
    margin: var(--space-md);
    padding: var(--space-lg);
    overflow-y: auto;
    border-radius: var(--radius-card);
  }
}

@media (min-width: 40em) and (min-height: 40em) {
  .stage-header {
    padding: var(--space-xxl) var(--space-xxl) 0;
  }

  .stage-header h1:not(.eyebrow) {
    font: var(--font-title);
  }

  .toolbar {
    margin-bottom: var(--space-xl);
  }

  .sheet {
    gap: var(--space-lg);
    padding-block: var(--space-xl);
  }
}

/* A side panel with room for headings. */
@media (min-width: 60em) and (min-height: 40em) and (orientation: landscape) {
  .stage-header {
    flex-direction: row-reverse;
    gap: var(--space-lg);
  }

  .stage-header .logo {
    width: var(--size-field);
  }

  .sheet {
    flex-basis: var(--size-dialog-width);
    align-self: center;
    gap: var(--space-xl);
    max-height: calc(100% - 2 * var(--space-xl));
    margin: 0 var(--space-xxl) 0 0;
    padding: var(--space-xl);
    border-radius: var(--radius-sheet);
  }

  .fact {
    gap: var(--space-md);
  }

  .fact-title {
    position: static;
    clip-path: none;
  }

  .stats,
  .overall-size {
    text-align: left;
  }

  .finishes {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: var(--space-md);
    padding: 0;
    border: 0;
  }

  .swatch {
    width: var(--space-xxxl);
  }
}
