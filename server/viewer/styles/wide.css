/* On a wide window the sheet is a side panel. */
@media (min-width: 40em) and (orientation: landscape) {
  .page {
    position: relative;
    flex-direction: row;
    height: 100%;
  }

  /* The canvas then fills the page, so a zoomed design passes behind the panel. */
  .stage {
    position: static;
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

  .sheet-footer:has(.actions) {
    bottom: calc(-1 * var(--space-lg));
    margin-top: auto;
  }
}

@media (min-width: 40em) and (min-height: 40em) {
  .stage-header {
    padding: var(--space-xxl) var(--space-xxl) 0;
  }

  .name {
    font: var(--font-title);
  }

  .long-name {
    font: var(--font-heading);
  }

  .frame {
    margin: var(--space-xxl) var(--space-xxl) var(--space-lg);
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
