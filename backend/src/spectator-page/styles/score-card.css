.score-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  row-gap: 0.5em;
  padding: 0.625em 0.75em 0.75em;
  border-color: var(--color-hero-border);
  box-shadow: 0 0 24px -6px var(--color-glow);
}

.score-card > * {
  grid-column: 1 / -1;
}

.score-card[data-phase='disconnected'] {
  border-color: var(--color-border);
  box-shadow: none;
}

.score-card[data-phase='disconnected'] .side-panel {
  opacity: 0.65;
}

.score-card__status,
.score-card__key-point {
  display: flex;
  align-items: center;
  gap: 0.7em;
  min-height: 2.2em;
  padding: 0 0.3em;
  color: var(--color-text-secondary);
  font-size: 0.875em;
  line-height: 1.1;
}

.score-card__status {
  grid-area: 1 / 1;
}

/* On a narrow screen the tag overlaps the lower edge of the panels, so the score never moves. */
.score-card__key-point {
  z-index: 1;
  grid-row: 2;
  place-self: end center;
  margin-bottom: -1.1em;
}

.score-card__panels {
  display: flex;
  grid-row: 2;
  gap: 0.5em;
}

.side-panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  padding: 0.75em 0.5em;
  border-radius: var(--radius-medium);
  background: var(--gradient-side);
  text-align: center;
}

.side-panel__name {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 0.4em;
  margin-bottom: 0.5em;
  font-weight: 800;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

.side-panel .main-score {
  font-size: min(25vw, 30vh, 180px);
}

.score-card__result {
  padding: 0.25em 0.25em 0;
  font-weight: 800;
  overflow-wrap: anywhere;
  text-align: center;
  text-wrap: balance;
}

.set-table {
  padding: 0 0.375em;
  border-spacing: 0 0.3em;
}

.set-table th {
  width: 100%;
  font-weight: 800;
  line-height: 1.2;
}

.set-table .set-cell {
  padding-left: min(0.9em, 3vw);
  font-size: 1.125em;
}

.score-card__footer {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 8px;
  padding: 0.8em 0.5em 0;
  border-top: 1px solid var(--color-border);
  color: var(--color-text-secondary);
  font-size: max(0.75em, 0.75rem);
}

.score-card__duration {
  display: flex;
  align-items: center;
  gap: 4px;
}

@media (max-width: 22em) {
  .score-card {
    font-size: 0.875rem;
  }
}

/* The tag joins the status row where it fits. English labels are shorter than Spanish ones. */
@media (min-width: 22.5em) {
  .score-card__key-point:lang(en) {
    grid-area: 1 / 2;
    margin: 0;
  }
}

@media (min-width: 30em) {
  .score-card__key-point {
    grid-area: 1 / 2;
    margin: 0;
  }
}

@media (min-width: 40em) and (min-height: 36em) {
  .score-card {
    font-size: 1.25rem;
  }
}
