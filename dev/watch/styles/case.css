.watch-case {
  --metal: linear-gradient(160deg, #787c86, #24262b 45%, #474a52);

  position: relative;
  isolation: isolate;
  padding: 10px;
  user-select: none;
  zoom: 1.2;

  /* The strap. */
  &::before {
    content: '';
    position: absolute;
    inset: -34px 24%;
    z-index: -3;
    background: linear-gradient(90deg, #7d0b11, #d9202a 25% 75%, #7d0b11);
    mask: linear-gradient(
      transparent,
      black 30px calc(100% - 30px),
      transparent
    );
  }

  /* The bezel. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: -1;
    border: 3px solid transparent;
    border-radius: 50%;
    background:
      linear-gradient(#0b0b0c 0 0) padding-box,
      var(--metal) border-box;
    box-shadow: 0 0 18px 2px black;
  }
}

.stem,
.crown {
  position: absolute;
  z-index: -2;
  border-radius: 5px;
}

.stem {
  top: calc(50% - 19px + 51% * sin(var(--angle)));
  left: calc(50% - 10px + 51% * cos(var(--angle)));
  width: 20px;
  height: 38px;
  border-right: 3px solid var(--side-color);
  background: var(--metal);
  rotate: var(--angle);

  &.upper {
    --angle: -32deg;
    --side-color: var(--side-a);
  }

  &.lower {
    --angle: 32deg;
    --side-color: var(--side-b);
  }

  &:active {
    transform: translateX(-3px);
  }
}

.crown {
  top: calc(50% - 22px);
  right: -17px;
  display: grid;
  width: 24px;
  height: 44px;
  background:
    linear-gradient(rgb(0 0 0 / 60%), transparent, rgb(0 0 0 / 60%)),
    repeating-linear-gradient(#8b8f99 0 2px, #34373f 2px 4px);

  & > :first-child {
    cursor: n-resize;
  }

  & > :last-child {
    cursor: s-resize;
  }
}

/* One ring for each pulse of the cue, and a caption that outlasts them. */
.vibration {
  --pulse-duration: 160ms;
  --pulse-count: 1;

  position: absolute;
  inset: 0;
  pointer-events: none;

  &[data-cue='pointB'] {
    --pulse-count: 2;
  }

  &[data-cue='undo'] {
    --pulse-count: 3;
  }

  &[data-cue='game'] {
    --pulse-duration: 450ms;
  }

  &[data-cue='set'] {
    --pulse-duration: 1100ms;
  }

  &::before {
    content: '';
    position: absolute;
    inset: 0;
    border: 3px solid white;
    border-radius: 50%;
    opacity: 0;
    scale: 1.1;

    @media (prefers-reduced-motion: no-preference) {
      animation: expand-ring var(--pulse-duration) ease-out var(--pulse-count);
    }
  }

  p {
    --icon-size: 13px;

    position: absolute;
    top: calc(100% + 5px);
    left: 50%;
    display: flex;
    align-items: center;
    gap: 4px;
    padding: 2px 9px;
    border-radius: 10px;
    background: white;
    color: black;
    font: 11px Nunito-Bold;
    opacity: 0;
    translate: -50%;
    animation: show-briefly 1.4s step-end;
  }
}

@keyframes expand-ring {
  from {
    opacity: 0.7;
    scale: 1;
  }
}

@keyframes show-briefly {
  from {
    opacity: 1;
  }
}
