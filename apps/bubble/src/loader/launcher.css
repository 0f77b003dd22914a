/* An important rule inside a shadow root beats an important rule of the page. */
:host {
  all: initial !important;
  position: fixed !important;
  z-index: 2147483000 !important;
}

:host::before,
:host::after {
  display: none !important;
}

* {
  box-sizing: border-box;
  margin: 0;
}

.frame {
  --line: var(--border-width) solid var(--border-color);
  --lift: var(--shadow-x) var(--shadow-y) var(--shadow-blur) var(--shadow-color);
  --outline: 0;
  --round: 50%;
  --floor: calc(20px + env(safe-area-inset-bottom));
  direction: ltr;
  color-scheme: var(--scheme);
  color: var(--panel-text);
  font:
    15px/1.4 system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}

.outlined {
  --outline: var(--line);
  --round: var(--radius-control);
}

svg {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.launcher,
.load-failure {
  position: fixed;
  right: 20px;
  bottom: var(--floor);
  box-shadow: var(--lift);
}

.launcher {
  width: 58px;
  height: 58px;
  padding: 13px;
  border: var(--outline);
  border-radius: var(--round);
  background: var(--accent-fill);
  color: var(--accent-text);
  cursor: pointer;
  transition: scale 0.15s;
}

.launcher svg {
  display: block;
}

.launcher:hover {
  scale: 1.05;
}

.launcher:active,
.launcher[aria-busy] {
  scale: 0.94;
}

.launcher:focus-visible {
  outline: 2px solid #000;
  outline-offset: 2px;
  box-shadow: 0 0 0 6px #fff;
}

.load-failure {
  margin-bottom: 70px;
  padding: 10px 14px;
  border: var(--line);
  border-radius: var(--radius-message);
  background: var(--panel-fill);
}

@media print {
  .frame {
    display: none;
  }
}
