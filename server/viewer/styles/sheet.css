.sheet {
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  /* On a tablet held upright, the content is a centred column. */
  padding: var(--space-lg) max(var(--space-lg), (100% - var(--size-form-width)) / 2);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
}

.fact {
  display: grid;
  gap: var(--space-xs);
}

/* For screen readers only, until the sheet has the room. */
.fact-title {
  position: absolute;
  clip-path: inset(50%);
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr));
  gap: var(--space-sm);
  text-align: center;
}

.stats > div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
}

.stats dd {
  font: var(--font-heading);
  font-variant-numeric: tabular-nums;
}

.stats dt {
  color: var(--color-text-muted);
  font: var(--font-caption);
}

.overall-size {
  font-weight: normal;
  text-align: center;
}

.finishes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.75rem, max-content));
  justify-content: space-evenly;
  gap: var(--space-sm);
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-divider);
}

.finishes li {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.swatch {
  flex: none;
  width: calc(var(--space-xl) + var(--space-xs));
  aspect-ratio: 1;
  border: 1px solid var(--color-grabber);
  border-radius: var(--radius-round);
}

.grain {
  border: 0;
  background-image: repeating-linear-gradient(
    100deg,
    var(--color-card) 0 3px,
    var(--color-track) 4px 5px
  );
  background-blend-mode: multiply;
}

.items {
  border-radius: var(--radius-control);
  background: var(--color-inset);
}

.items summary {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-touch-target);
  padding: 0 var(--space-md) 0 var(--space-lg);
  border-radius: var(--radius-control);
  cursor: pointer;
}

.items summary::-webkit-details-marker,
.items:not([open]) summary .caption {
  display: none;
}

.items summary strong {
  flex: 1 0 auto;
}

.items[open] summary .icon {
  transform: rotate(180deg);
}

.items ul {
  max-height: calc(4.5 * var(--size-touch-target));
  padding: var(--space-xs);
  overflow-y: auto;
}

.items button {
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: var(--space-md);
  width: 100%;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-tile);
  font: var(--font-note);
  text-align: left;
}

.items button .caption {
  color: var(--color-text-secondary);
}

.total {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-md);
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-accent-wash);
  font: var(--font-label);
}

.total dd {
  color: var(--color-accent-deep);
  font: var(--font-heading);
}

.sheet-footer,
.response {
  display: grid;
  gap: var(--space-md);
}

/* In a shorter window, a sticky footer would hide the details. */
@media (min-height: 40em) {
  /* Keeps a focused item clear of the sticky footer. */
  html:has(.items :focus-visible) {
    scroll-padding-bottom: 14rem;
  }

  /* The total and the form stay in view while the details scroll beneath them. */
  .sheet-footer:has(.actions) {
    position: sticky;
    bottom: 0;
    margin-bottom: calc(-1 * var(--space-lg));
    padding-bottom: var(--space-lg);
    background: var(--color-card);
    box-shadow: 0 calc(-1 * var(--space-xs)) var(--space-sm) var(--space-xs) var(--color-card);
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);
}

.actions .button {
  flex: 1;
  min-width: fit-content;
}
