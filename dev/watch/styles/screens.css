/* One px is one dp of the watch, and one cqw is a hundredth of its diameter. */
.watch-screen {
  --icon-size: 24px;
  --row-surface: #1f2126;
  --text-secondary: #c9c9ce;

  container-type: size;
  position: relative;
  overflow: hidden auto;
  border-radius: 50%;
  background: black;
  font: 15px/1.2 Nunito-ExtraBold;
  text-align: center;
  scrollbar-width: none;
  touch-action: pan-y;

  time {
    font: 12px Nunito-Bold;
  }

  [data-variant='primary'] {
    --text-secondary: white;

    background: var(--accent);
  }
}

.fitted-text {
  max-width: 100%;
  overflow: hidden;
  line-height: normal;
  white-space: nowrap;
}

.caption {
  color: var(--text-secondary);
  font: 12px Nunito-Bold;
}

.outcome {
  font: 16px Nunito-Black;

  &.win {
    color: var(--win);
  }
}

.list-screen {
  display: grid;
  grid-template-columns: 100%;
  gap: 4px;
  padding: 4px 5.2cqw 22cqw;

  h3 {
    padding: 7px 10cqw 5px;
  }
}

.list-row {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 52px;
  padding: 6px 14px;
  border-radius: 26px;
  background: var(--row-surface);
  text-align: left;

  @supports (animation-timeline: view()) {
    animation: scale-near-edge linear both;
    animation-timeline: view();
  }

  &:disabled > * {
    opacity: 0.38;
  }

  &[data-variant='destructive'] .icon {
    color: var(--accent-text);
  }
}

@keyframes scale-near-edge {
  from,
  to {
    opacity: 0.4;
    scale: 0.55;
  }

  38%,
  62% {
    opacity: 1;
    scale: 1;
  }

  from,
  38% {
    transform-origin: top;
  }

  62%,
  to {
    transform-origin: bottom;
  }
}

.row-icon {
  display: grid;
  flex: 0 0 24px;
  place-items: center;
}

.row-label {
  flex: 1;
  overflow-wrap: anywhere;

  small {
    display: block;
    color: var(--text-secondary);
    font: 12px/1.25 Nunito-Bold;
    white-space: pre-line;
  }
}

.no-wrap {
  white-space: nowrap;
}

.radio {
  flex: none;
  width: 20px;
  height: 20px;
  padding: 3px;
  border: 2px solid var(--side-b);
  border-radius: 50%;

  [aria-checked='true'] > & {
    border-color: var(--accent-text);
    background: var(--accent-text) content-box;
  }
}

.pill-buttons {
  display: flex;
  gap: 4px;
  margin-top: 4px;

  button {
    display: flex;
    align-items: center;
    justify-content: center;
    min-width: 58px;
    height: 48px;
    padding: 0 11px;
    border-radius: 24px;
    background: var(--row-surface);
  }
}

.confirmation-screen,
.keyboard-screen,
.result-screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 100%;
  padding: 22px 12px;
}

.confirmation-screen {
  gap: 4px;

  h3 {
    padding: 0 13cqw;
  }

  p {
    font: 13px/1.2 Nunito-SemiBold;
  }
}

.keyboard-screen {
  label {
    color: var(--text-secondary);
    font-size: 12px;
  }

  input {
    width: 92%;
    margin: 6px 0 4px;
    padding: 10px;
    border: 2px solid var(--accent-text);
    border-radius: 24px;
    outline: 0;
    background: var(--row-surface);
    font: 15px Nunito-ExtraBold;
    text-align: center;
  }
}

.result-screen {
  time {
    position: absolute;
    top: 4px;
  }

  & > .icon {
    color: var(--text-secondary);
  }

  &.win > .icon {
    color: var(--gold);
  }

  .final-score {
    max-height: 38px;
    font: 26px Nunito-Black;
    white-space: normal;
  }

  button {
    --icon-size: 16px;

    gap: 2px;
  }
}
