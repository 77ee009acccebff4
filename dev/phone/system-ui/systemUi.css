:root {
  --status-bar-height: 32px;
  --gesture-bar-height: 16px;
}

* {
  scrollbar-width: none;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

/*
 * A page cannot set env(safe-area-inset-*), so the system bars are added to the element
 * from whose padding SafeAreaProvider reads those insets.
 */
body > [style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--gesture-bar-height) !important;
}

.status-bar,
.gesture-bar,
.toasts {
  --icon-size: 16px;

  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 22px auto;
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--status-bar-height);
  font: 13px Nunito-Bold;

  time {
    margin-right: auto;
  }
}

.gesture-bar {
  inset: auto calc(50% - 54px) 6px;
  height: 4px;
  border-radius: 2px;
  background: rgb(255 255 255 / 45%);
}

.toasts {
  inset: 4px 64px auto;
  display: grid;
  justify-items: center;
  gap: 4px;

  p {
    display: flex;
    align-items: center;
    gap: 6px;
    margin: 0;
    padding: 4px 12px;
    border-radius: 12px;
    background: white;
    color: black;
    font: 12px Nunito-Bold;
    overflow-wrap: anywhere;
  }
}

.share-sheet {
  box-sizing: border-box;
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 8px 16px 28px;
  border: 0;
  border-radius: 28px 28px 0 0;
  background: var(--neutral);
  color: white;

  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-left: 8px;
    font: 18px Nunito-ExtraBold;
  }

  button {
    padding: 14px;
    border: 0;
    border-radius: 50%;
    background: none;
    cursor: pointer;
  }

  img {
    justify-self: center;
    max-width: 100%;
    max-height: 45dvh;
    border-radius: 16px;
  }

  p,
  a {
    display: flex;
    gap: 12px;
    margin: 0;
    padding: 14px 16px;
    border-radius: 16px;
    background: var(--surface-raised);
    color: inherit;
    font-size: 14px;
    text-decoration: none;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
