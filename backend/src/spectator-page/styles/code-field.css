.code-field {
  position: relative;
  height: 3.75rem;
  font-size: 1.75rem;
  font-weight: 900;
}

.code-field__input,
.code-field__box {
  border: 1px solid var(--color-field-border);
  border-radius: var(--radius-small);
  background: var(--color-surface-raised);
}

.code-field__input {
  position: absolute;
  width: 100%;
  height: 100%;
  letter-spacing: 0.4em;
  text-align: center;
  text-transform: uppercase;
}

/* The text collapses at the left edge, so a tap on any box puts the caret at the end. */
.code-field[data-hydrated='true'] .code-field__input {
  border: 0;
  outline: 0;
  background: none;
  color: transparent;
  letter-spacing: -0.6em;
  text-align: left;
}

.code-field[data-hydrated='true'] .code-field__input::selection {
  background: transparent;
}

.code-field__boxes {
  display: flex;
  gap: 8px;
  height: 100%;
}

.code-field__box {
  display: grid;
  flex: 1;
  place-content: center;
  min-width: 0;
}

.code-field__input[aria-invalid='true'],
[aria-invalid='true'] + .code-field__boxes .code-field__box {
  border-color: var(--color-accent-text);
}

:focus + .code-field__boxes [data-active='true'] {
  outline: 2px solid var(--color-accent-text);
  outline-offset: -1px;
}
