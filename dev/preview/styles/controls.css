.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);

  & > :not(:first-child) {
    border-top: 1px solid var(--border);
  }

  .actions,
  .note {
    padding: 10px;
  }
}

.control-row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 44px;
  padding: 0 14px;
  font: 14px Nunito-Bold;
  white-space: nowrap;
  outline-offset: -2px;

  & > .icon {
    color: var(--text-secondary);
  }

  & > :last-child {
    margin-left: auto;
  }

  .icon + span {
    overflow: hidden;
    text-overflow: ellipsis;
  }

  select,
  output {
    color: var(--text-secondary);
    font: 14px Nunito-SemiBold;
  }

  select {
    height: 40px;
    padding-right: 4px;
    border: 0;
    background: var(--surface);
    cursor: pointer;
    field-sizing: content;
  }

  code {
    color: var(--gold);
    font: 16px Nunito-Black;
    letter-spacing: 1px;
    user-select: all;
  }
}

.switch {
  flex: none;
  width: 36px;
  height: 22px;
  padding: 3px;
  border-radius: 11px;
  background: #474a52;

  &::before {
    content: '';
    display: block;
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: white;

    @media (prefers-reduced-motion: no-preference) {
      transition: translate 150ms;
    }
  }

  [aria-checked='true'] > & {
    background: var(--accent);

    &::before {
      translate: 14px;
    }
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.action-button {
  --icon-size: 18px;

  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 36px;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-raised);
  font: 13px Nunito-ExtraBold;

  &:enabled:hover {
    background: var(--neutral);
  }

  &:disabled {
    opacity: 0.4;
  }

  @media (pointer: coarse) {
    height: 44px;
  }
}

:is(.action-button, .list-row, .pill-buttons > *):enabled:active {
  filter: brightness(1.3);
}

.segmented-control {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--surface-raised);

  button {
    height: 26px;
    padding: 0 10px;
    border-radius: 9px;
    color: var(--text-secondary);
    font: 12px Nunito-ExtraBold;

    &[aria-pressed='true'] {
      background: var(--neutral);
      color: white;
    }
  }
}
