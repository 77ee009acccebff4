*,
::before {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--color-background);
  text-size-adjust: 100%;
}

body {
  background: radial-gradient(
      max(20rem, 60vw) max(11rem, 24vw) at 90% 0,
      var(--color-glow),
      transparent
    )
    no-repeat;
  color: var(--color-text);
  font:
    600 1rem / 1.35 Nunito,
    system-ui,
    sans-serif;
}

a,
button,
input {
  border: 0;
  color: inherit;
  font: inherit;
  text-decoration: none;
  -webkit-tap-highlight-color: transparent;
}

button {
  cursor: pointer;
}

th {
  overflow-wrap: anywhere;
  text-align: start;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (scripting: none) {
  .requires-script {
    visibility: hidden;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
