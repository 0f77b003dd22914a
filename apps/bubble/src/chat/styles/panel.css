button,
input,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

/* Below 16 px, iOS zooms the page when a field gets the focus. */
input,
textarea {
  font-size: 16px;
}

button {
  cursor: pointer;
}

button:active,
a:active {
  opacity: 0.65;
}

a {
  color: inherit;
}

:focus-visible {
  outline: 2px solid;
  outline-offset: -2px;
}

.icon {
  width: 22px;
  height: 22px;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--round);
}

.button {
  display: inline-flex;
  flex: none;
  gap: 6px;
  align-items: center;
  justify-content: center;
  max-width: 100%;
  min-height: 44px;
  padding: 6px 16px;
  border: var(--line);
  border-radius: var(--radius-control);
  background: var(--panel-fill);
  color: var(--link-text);
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
}

.outlined .button {
  box-shadow: 2px 2px 0 var(--border-color);
}

.button:hover {
  background: var(--team-message-fill);
}

/* The padding makes room for a thumb, and the margin takes it back from the layout. */
.text-button {
  margin: -13px 0;
  padding: 13px 3px;
  text-decoration: underline;
}

.muted {
  color: var(--muted-text);
  font-size: 13px;
}

.error {
  color: var(--error-text);
  font-size: 13px;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.badge {
  position: fixed;
  right: 15px;
  bottom: calc(var(--floor) + 41px);
  min-width: 22px;
  padding: 0 6px;
  border-radius: 11px;
  background: #c62f21;
  color: #fff;
  font-size: 12px;
  font-weight: 700;
  line-height: 22px;
  text-align: center;
  pointer-events: none;
}

.frame:has(.panel) .launcher {
  visibility: hidden;
}

.panel {
  position: fixed;
  inset: auto 20px var(--floor) auto;
  display: flex;
  flex-direction: column;
  width: 384px;
  max-width: none;
  height: min(640px, 100% - 40px);
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: var(--line);
  border-radius: var(--radius-panel);
  background: var(--panel-fill);
  color: inherit;
  box-shadow: var(--lift);
  overflow-wrap: anywhere;
}

.panel:modal {
  inset: var(--viewport-top, 0) 0 auto;
  width: 100%;
  height: var(--viewport-height, 100%);
  padding-bottom: env(safe-area-inset-bottom);
  border: 0;
  border-radius: 0;
  box-shadow: none;
}

/* Covers the page while the panel catches up with a keyboard that slides away. */
.panel::backdrop {
  background: var(--panel-fill);
}

.header {
  display: flex;
  align-items: center;
  padding: 8px 8px 8px 20px;
  border-bottom: var(--line);
  background: var(--header-fill);
  color: var(--header-text);
}

:modal .header {
  padding-top: max(6px, env(safe-area-inset-top));
  padding-bottom: 6px;
}

.header h2 {
  flex: 1;
  overflow: hidden;
  font-size: 17px;
  font-weight: 650;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.offline:not(:empty) {
  padding: 8px 20px;
  border-bottom: var(--line);
  background: var(--team-message-fill);
  font-size: 13px;
}

.details {
  display: grid;
  gap: 10px;
}

.panel > .details {
  padding: 14px 20px;
  overflow: auto;
  border-bottom: var(--line);
}

.details label {
  display: grid;
  gap: 3px;
  font-size: 13px;
  font-weight: 600;
}

.details input {
  width: 100%;
  height: 44px;
  padding: 0 14px;
  border: var(--line);
  border-color: var(--muted-text);
  border-radius: var(--radius-control);
  background: var(--panel-fill);
  font-weight: 400;
}

@media (prefers-reduced-motion: no-preference) {
  .panel {
    animation: rise 0.18s ease-out;
  }
}

@keyframes rise {
  from {
    translate: 0 12px;
  }
}

.field-with-button {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
  align-items: end;
}
