* {
  box-sizing: border-box;
}

h1,
h2,
h3,
p {
  margin: 0;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;

  &:disabled {
    cursor: default;
  }
}

.preview {
  display: grid;
  grid-template-columns: 380px 406px 320px;
  place-content: center;
  align-items: start;
  gap: 24px clamp(20px, 3.5vw, 64px);
  min-height: 100dvh;
  padding: 20px 0;
  background: radial-gradient(60% 70% at 85% 0%, #340a0d, transparent) #060607;
}

.pane {
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: 18px;
}

h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 24px;
}

.wordmark {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.3em;
  font-family: Nunito-BlackItalic;

  img {
    width: 1.6em;
    height: 1.6em;
  }
}

.tag {
  padding: 2px 13px;
  background: var(--neutral);
  font: 12px Nunito-Black;
  letter-spacing: 0.6px;
  clip-path: polygon(6px 0, 100% 0, calc(100% - 6px) 100%, 0 100%);

  &.crimson {
    background: var(--accent);
    text-transform: uppercase;
  }

  &.gold,
  &.lime {
    background: var(--gold);
    color: black;
    text-transform: uppercase;
  }

  &.lime {
    background: var(--win);
  }
}

.panel {
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: 8px;

  & > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  h2 {
    padding-left: 4px;
    color: var(--text-secondary);
    font: 12px Nunito-ExtraBold;
    letter-spacing: 1px;
    text-transform: uppercase;
  }
}

.note {
  color: var(--text-secondary);
  font-size: 13px;
  text-align: center;
  text-wrap: balance;
}

.watch-stage {
  display: grid;
  place-content: center;
  height: 384px;
}

.wallpaper {
  display: grid;
  place-content: safe center;
  min-height: 134px;
  padding: 16px 0;
  overflow-x: auto;
  border-radius: 24px;
  background: linear-gradient(150deg, #3b5878, #1a2238);
  font-size: 14px;
}

.phone-pane {
  position: sticky;
  top: 20px;

  iframe {
    width: 100%;
    height: clamp(600px, 100dvh - 40px, 860px);
    border: 8px solid var(--surface-raised);
    border-radius: 40px;
    background: black;
    box-shadow:
      0 0 0 1.5px #474a52,
      0 24px 60px black;
  }
}

.preview > nav {
  display: none;
}

/* The controls move below the watch. */
@media (840px <= width < 1220px) {
  .preview {
    grid-template-columns: 380px 406px;
  }

  .phone-pane {
    grid-row: span 2;
  }
}

/* One pane fills the window. The others keep their layout, so text in them still fits itself. */
@media (width < 840px) {
  .preview {
    grid-template: auto minmax(0, 1fr) / 100%;
    align-items: stretch;
    gap: 0;
    height: 100dvh;
    padding: 0;

    & > nav {
      display: block;
      background: var(--surface-raised);

      button {
        flex: 1;
        height: 40px;
        font-size: 14px;
      }
    }
  }

  .pane {
    grid-area: 2 / 1;
    padding: 16px max(16px, 50% - 200px);
    overflow: hidden auto;

    &[data-visible='false'] {
      visibility: hidden;
    }
  }

  .phone-pane {
    position: static;
    grid-template-rows: 100%;
    padding: 0;

    iframe {
      height: 100%;
      border: 0;
      border-radius: 0;
      box-shadow: none;
    }
  }
}

@media (width < 360px) {
  .watch-stage {
    zoom: 0.88;
  }
}
