/* Parts that the score card and the big score share. Sizes are in em. */

.main-score {
  display: block;
  font-weight: 900;
  line-height: 1;
  animation: score-change 150ms ease-out;
}

.side-marker {
  display: grid;
  flex: none;
  place-content: center;
  width: 1em;
  height: 1em;
  color: var(--color-gold);
}

.side-marker__ball {
  width: 1.4em;
  height: 1.4em;
  border-radius: 50%;
  background: var(--color-win);
  box-shadow: 0 0 0.7em -0.1em var(--color-win);
  color: var(--color-text-inverse);
  font-size: 0.75em;
  font-weight: 900;
  line-height: 1.45;
  text-align: center;
}

.side-marker__ball:empty {
  font-size: 0.55em;
}

.set-cell {
  font-weight: 900;
  white-space: nowrap;
}

.set-cell sup {
  font-size: 0.6em;
  line-height: 0;
}

.set-cell[data-lost='true'] {
  color: var(--color-text-secondary);
  font-weight: 600;
}

.set-cell[data-in-play='true'] {
  color: var(--color-accent-text);
}

.update-status {
  margin-left: auto;
  overflow-wrap: anywhere;
}

.update-status--warning {
  color: var(--color-gold);
}

[data-phase='notStarted'] .update-status::before,
[data-phase='stale'] .update-status::before {
  content: '';
  display: inline-block;
  width: 0.6em;
  height: 0.6em;
  margin-right: 0.5em;
  border-radius: 50%;
  background: var(--color-gold);
  animation: pulse 1s ease-in-out infinite alternate;
}

@keyframes score-change {
  from {
    opacity: 0.4;
    transform: scale(0.88);
  }
}

@keyframes pulse {
  to {
    opacity: 0.3;
  }
}
