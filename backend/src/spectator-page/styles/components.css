.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  border: 1px solid var(--color-border);
  border-radius: var(--radius-large);
  background: var(--color-surface);
}

.button {
  display: flex;
  align-items: center;
  align-self: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  max-width: 26rem;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: var(--radius-medium);
  background: var(--color-surface-raised);
  box-shadow: inset 0 0 0 1px var(--color-border);
  font-weight: 800;
  transition:
    filter 150ms,
    transform 150ms;
}

.button--primary {
  background: var(--gradient-primary);
  box-shadow: 0 6px 20px var(--color-glow);
}

.button:hover {
  filter: brightness(1.15);
}

.button:active {
  filter: brightness(1.3);
  transform: scale(0.98);
}

.tag {
  position: relative;
  isolation: isolate;
  display: block;
  flex: none;
  padding: 0.25em 1em;
  color: var(--color-text);
  font-size: max(0.857em, 0.75rem);
  font-weight: 900;
  letter-spacing: 0.06em;
  line-height: 1.35;
  text-transform: uppercase;
}

.tag::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  border-radius: 0.45em;
  transform: skewX(-16deg);
}

.tag--accent::before {
  background: var(--color-accent);
}

.tag--neutral::before {
  background: var(--color-neutral);
}

.tag--gold {
  color: var(--color-text-inverse);
}

.tag--gold::before {
  background: var(--color-gold);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-medium);
}

.notice--neutral {
  border: 1px solid var(--color-border);
  background: var(--color-surface-raised);
}

.notice--warning {
  border: 1px solid var(--color-gold-border);
  background: var(--color-gold-surface);
  color: var(--color-gold);
}

.notice--error {
  align-items: flex-start;
  padding: 12px 4px 0;
  color: var(--color-accent-text);
}

.notice__title {
  font-weight: 800;
}

.notice__description {
  color: var(--color-text-secondary);
  font-size: 0.875rem;
}

.intro {
  text-align: center;
  text-wrap: balance;
}

/* The width follows the viewport height, which leaves room for the form above a keyboard. */
.intro__illustration {
  position: relative;
  width: min(308px, 100%, 37vh);
  margin: 0 auto 24px;
}

.intro__illustration img {
  display: block;
  width: 100%;
  height: auto;
}

.intro__illustration .intro__logo {
  position: absolute;
  top: 1%;
  left: 35.5%;
  width: 29%;
}

.intro__title {
  margin-bottom: 4px;
  font-size: 1.375rem;
  font-weight: 900;
}

.intro__description {
  color: var(--color-text-secondary);
}
