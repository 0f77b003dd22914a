.composer {
  display: grid;
  gap: 6px;
  padding: 6px 12px 12px;
}

.composer .error {
  padding: 0 8px;
}

.pill {
  display: flex;
  align-items: flex-end;
  padding: 2px;
  border: var(--line);
  border-radius: var(--radius-control);
}

.pill:has(textarea:focus) {
  border-color: var(--link-text);
}

.outlined .pill:has(textarea:focus) {
  box-shadow: 3px 3px 0 var(--border-color);
}

/* An unseen copy of the text gives the field its height. */
.growing {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
}

.growing::after {
  content: attr(data-text) ' ';
  overflow: hidden;
  visibility: hidden;
  white-space: pre-wrap;
}

.growing::after,
.growing textarea {
  box-sizing: border-box;
  grid-area: 1 / 1;
  max-height: min(132px, var(--viewport-height, 100vh) / 4);
  padding: 11px 4px 11px 14px;
  font-size: 16px;
  line-height: 22px;
}

/* The pill shows the focus. A transparent outline still appears in forced colours. */
.growing textarea {
  outline-color: transparent;
  resize: none;
  scrollbar-width: thin;
}

.pill ::placeholder,
.tool {
  color: var(--muted-text);
}

.send {
  border: 4px solid transparent;
  background: var(--accent-fill) padding-box;
  color: var(--accent-text);
}

.outlined .send {
  border-radius: 8px;
}

.send:focus-visible {
  outline-color: var(--panel-text);
}

.send[aria-disabled='true'] {
  opacity: 0.5;
}

.emoji {
  display: grid;
  grid-template-columns: repeat(auto-fill, 44px);
  justify-content: space-between;
  max-height: min(132px, var(--viewport-height, 100vh) / 4);
  overflow: auto;
  font-size: 22px;
}
