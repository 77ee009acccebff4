.page {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100vh;
  min-height: 100dvh;
  margin: 0 auto;
  padding: max(8px, env(safe-area-inset-top))
    max(16px, env(safe-area-inset-right)) max(24px, env(safe-area-inset-bottom))
    max(16px, env(safe-area-inset-left));
}

.page__header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 12px;
}

.page__brand {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 48px;
  border-radius: var(--radius-small);
  font-size: 1.25rem;
  font-style: italic;
  font-weight: 900;
}

.page__code {
  padding: 9px 14px;
  border-radius: var(--radius-large);
  background: var(--color-surface-raised);
  font-size: 0.8125rem;
  font-weight: 800;
  letter-spacing: 0.12em;
}

.page__content,
.prompt {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
}

.prompt {
  width: 100%;
  max-width: 26rem;
  margin: 0 auto;
}

.match,
.match__score {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.match__hint {
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

/* On a phone, the action sits at the bottom, within thumb reach. */
@media (max-width: 39.99em) {
  .page .button {
    margin-top: auto;
  }
}

@media (min-width: 40em) {
  .prompt {
    justify-content: center;
  }

  /* About centered, by a fixed offset, so the score stays still when a notice appears. */
  .match {
    margin-top: max(0px, 50vh - 30rem);
  }
}

@media (min-width: 60em) {
  .page {
    max-width: 66rem;
    padding-top: 24px;
  }

  .match {
    flex-direction: row;
    justify-content: center;
    gap: 16px;
    margin-top: max(0px, 50vh - 22rem);
  }

  .match__score {
    flex: 0 1 40rem;
  }

  .match .statistics {
    flex: 1 0 20rem;
  }
}
