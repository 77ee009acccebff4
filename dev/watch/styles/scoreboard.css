/* Positions and sizes follow Region.kt and SidePanels.kt. */
.scoreboard {
  display: grid;
  grid-template-rows: 50% 50%;
  height: 100%;
}

.side-panel {
  &[data-side='A'] {
    --name-y: -37.5cqw;
    --points-y: -19cqw;
    --count-y: -17.5cqw;
    --points-color: var(--accent-text);
  }

  &[data-side='B'] {
    --name-y: 37.5cqw;
    --points-y: 20cqw;
    --count-y: 16cqw;
  }

  &[aria-disabled='false']:active {
    background: rgb(255 255 255 / 12%);
  }

  & > * {
    position: absolute;
    top: 50%;
    left: 50%;
    display: flex;
    align-items: center;
    justify-content: center;
    transform: translate(-50%, -50%);
    pointer-events: none;
  }
}

.side-name {
  gap: 4px;
  width: 48cqw;
  font-size: 13px;
  translate: 0 var(--name-y);
}

.side-points {
  color: var(--points-color);
  font: 30cqw Nunito-Black;
  translate: 0 var(--points-y);

  @media (prefers-reduced-motion: no-preference) {
    animation: fade-in 150ms;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

.side-count {
  flex-direction: column;
  width: 19cqw;
  font: 11cqw / 1.1 Nunito-Black;

  &.sets {
    translate: -31cqw var(--count-y);
  }

  &.games {
    translate: 31cqw var(--count-y);
  }

  .fitted-text {
    font: 10px Nunito-ExtraBold;
    text-transform: uppercase;
  }
}

.server-marker {
  display: grid;
  flex: none;
  place-content: center;
  width: 15px;
  height: 15px;
  border-radius: 50%;
  background: var(--win);
  color: black;
  font-size: 10px;

  &:empty {
    width: 11px;
    height: 11px;
  }
}

.side-arcs {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;

  /* The circles have a path length of 360, so dashes are in degrees. */
  circle {
    cx: 50%;
    cy: 50%;
    r: calc(50% - 2px);
    fill: none;
    stroke: var(--side-b);
    stroke-dasharray: 162 198;
    stroke-dashoffset: -9;
    stroke-linecap: round;
    stroke-width: 4px;
  }

  circle:first-child {
    stroke: var(--side-a);
    stroke-dashoffset: -189;
  }
}

.banner {
  --icon-size: 14px;

  position: absolute;
  inset: 44.5cqw 5cqw;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  pointer-events: none;

  .icon {
    color: var(--gold);
  }

  .hint {
    color: var(--win);
  }
}

.ambient {
  color: #b8b8b8;

  .side-points,
  .side-count {
    color: inherit;
    font-family: Nunito-SemiBold;
  }

  .server-marker {
    border: 1px solid;
    background: none;
    color: inherit;
  }
}
