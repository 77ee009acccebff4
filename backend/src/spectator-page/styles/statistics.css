.statistics {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 16px 20px;
  font-size: 0.875rem;
}

.statistics__title {
  flex: none;
  color: var(--color-text-secondary);
  font-size: 0.857em;
  font-weight: 800;
  letter-spacing: 0.08em;
  line-height: 22px;
  text-transform: uppercase;
}

.current-game {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 6px 12px;
  padding-bottom: 12px;
  border-bottom: 1px solid var(--color-border);
}

.current-game__points {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 5px;
}

.current-game__point {
  width: 18px;
  height: 18px;
  border: 4px solid var(--color-side);
  border-radius: 50%;
}

/* Side A is a disc and side B a ring, so color is not the only signal. */
.current-game__point[data-side='A'] {
  background: var(--color-side);
}

.statistic {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: end;
  gap: 5px 8px;
}

.statistic__label {
  color: var(--color-text-secondary);
  text-align: center;
}

.statistic__value {
  font-weight: 900;
}

.statistic__label + .statistic__value {
  text-align: end;
}

.statistic__bar {
  grid-column: 1 / -1;
  width: 100%;
  height: 6px;
}

.statistic__bar rect {
  fill: var(--color-side);
}

.statistic__bar--empty {
  border-radius: 3px;
  background: var(--color-neutral);
}

@media (min-width: 40em) {
  .statistics {
    padding: 20px 24px 28px;
    font-size: 1rem;
  }
}
