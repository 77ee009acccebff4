/* Sizes are multiples of --unit, which follows the viewport from a phone to a TV. */
.big-score {
  --gap: calc(1.2 * var(--unit));
  --radius: calc(2.6 * var(--unit));

  position: fixed;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  border: 0;
  color: inherit;
}

html:has(.big-score) {
  overflow: hidden;
}

.big-score__content {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  height: 100%;
  padding: env(safe-area-inset-top) max(1.6vmax, env(safe-area-inset-right))
    max(0.6vmax, env(safe-area-inset-bottom))
    max(1.6vmax, env(safe-area-inset-left));
  background: var(--color-background);
}

.big-score__header {
  display: flex;
  align-items: center;
  gap: 0.5em;
  padding-left: 0.5em;
  color: var(--color-text-secondary);
  font-size: max(12px, 2 * var(--unit));
}

.big-score__status {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.3em 0.8em;
}

/* While the score is current, the tag alone says so. */
.big-score [data-phase='live'] .update-status {
  display: none;
}

.big-score__close {
  display: grid;
  flex: none;
  place-content: center;
  width: max(48px, 2em);
  height: max(48px, 2em);
  border-radius: 50%;
  outline-offset: -6px;
  background: none;
  font-size: 1.2em;
}

.big-score__close:hover,
.big-score__close:active {
  color: var(--color-text);
}

.big-score__table {
  --name-scale: 4.9;
  --set-scale: 9;

  width: 100%;
  height: 100%;
}

[data-phase='disconnected'] .big-score__points {
  opacity: 0.65;
}

.big-score__name {
  position: relative;
  padding-left: 1.7em;
  font-size: calc(var(--name-scale) * var(--unit));
  font-weight: 900;
  line-height: 1.1;
}

.big-score__name .side-marker {
  position: absolute;
  top: calc(50% - 0.5em);
  left: 0.75em;
  font-size: 0.72em;
}

.big-score .set-cell {
  font-size: calc(var(--set-scale) * var(--unit));
  line-height: 1;
}

.big-score .set-cell sup {
  font-size: 0.42em;
  vertical-align: 1em;
}

.big-score__points {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  text-align: center;
}

.big-score__points::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  background: var(--gradient-side);
}

/* One row per side: name, sets, points. */
@media (orientation: landscape) {
  .big-score {
    --unit: min(1vw, 2.2vh);
  }

  .big-score__header {
    z-index: 1;
    margin-bottom: calc(-1 * var(--gap));
  }

  .big-score__table {
    border-spacing: 0 var(--gap);
  }

  .big-score__table[data-long-names='true'],
  .big-score__table[data-set-count='3'] {
    --name-scale: 3.8;
    --set-scale: 7;
  }

  .big-score__table[data-set-count='4'],
  .big-score__table[data-set-count='5'] {
    --name-scale: 3.2;
    --set-scale: 4.8;
  }

  .big-score__table tr {
    background: var(--color-surface);
  }

  .big-score__name {
    border-radius: var(--radius) 0 0 var(--radius);
  }

  .big-score .set-cell {
    width: 1px;
    padding: 0 0.2em;
  }

  .big-score .set-cell[data-in-play='true'] {
    font-size: calc(1.4 * var(--set-scale) * var(--unit));
  }

  .big-score__points {
    width: calc(33 * var(--unit));
    padding-left: calc(3.5 * var(--unit));
    border-radius: 0 var(--radius) var(--radius) 0;
    font-size: calc(18.5 * var(--unit));
  }

  .big-score__points::before {
    clip-path: polygon(17% 0, 100% 0, 100% 100%, 0 100%);
  }
}

/* One card per side: name and sets above the points. */
@media (orientation: portrait) {
  .big-score {
    --unit: min(1.8vw, 0.85vh);
  }

  .big-score__header {
    min-height: max(72px, 3.4em);
  }

  .big-score .update-status {
    margin-left: 0;
  }

  .big-score__table,
  .big-score__table tbody {
    display: grid;
    grid-auto-rows: minmax(0, 1fr);
    gap: var(--gap);
  }

  .big-score__table {
    --name-scale: 4.6;
    --set-scale: 7;

    padding-bottom: var(--gap);
  }

  .big-score__table[data-long-names='true'] {
    --name-scale: 3.4;
  }

  .big-score__table tr {
    display: grid;
    grid-template: auto auto minmax(0, 1fr) / repeat(5, minmax(0, 1fr));
    overflow: hidden;
    border-radius: var(--radius);
    background: var(--color-surface);
  }

  .big-score__name {
    grid-column: 1 / -1;
    margin: calc(2 * var(--unit)) 0 var(--unit);
    padding: 0 1.7em 0 var(--radius);
  }

  .big-score__name .side-marker {
    right: 0.75em;
    left: auto;
  }

  .big-score .set-cell {
    padding-left: var(--radius);
  }

  .big-score__points {
    display: grid;
    grid-area: 3 / 1 / auto / -1;
    place-content: center;
    padding-top: calc(3 * var(--unit));
    font-size: calc(29 * var(--unit));
  }

  .big-score__points::before {
    clip-path: polygon(0 12%, 100% 2%, 100% 100%, 0 100%);
  }
}
