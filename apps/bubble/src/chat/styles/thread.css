.thread {
  position: relative;
  flex: 1;
  min-height: 0;
}

/* Safari has no scroll anchoring, so the thread does its own in every browser. */
.scroller {
  height: 100%;
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

.rows {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 16px 16px 8px;
}

.row {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
  align-items: flex-start;
}

.own {
  align-items: flex-end;
}

.text,
.file {
  max-width: 85%;
  padding: 9px 14px;
  border: var(--outline);
  border-radius: var(--radius-message);
  border-bottom-left-radius: 6px;
  background: var(--team-message-fill);
  color: var(--team-message-text);
}

.text {
  white-space: pre-wrap;
}

.own .text,
.own .file {
  border-radius: var(--radius-message);
  border-bottom-right-radius: 6px;
  background: var(--visitor-message-fill);
  color: var(--visitor-message-text);
}

.meta {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  align-items: center;
  margin-top: -2px;
  padding: 0 4px 6px;
  font-size: 12px;
}

.meta .icon {
  width: 15px;
  height: 15px;
}

.author {
  margin-bottom: -2px;
  padding: 6px 4px 0;
  color: var(--link-text);
  font-size: 12px;
  font-weight: 600;
}

.day {
  margin: 8px 0;
  font-size: 12px;
  text-align: center;
}

.centered {
  align-self: center;
}

.notice {
  display: grid;
  gap: 6px;
  margin: 6px 0;
  padding: 14px;
  border: var(--line);
  border-radius: var(--radius-message);
}

.file {
  display: flex;
  gap: 10px;
  align-items: center;
  text-align: start;
}

.file small {
  display: block;
}

.picture {
  display: block;
  width: 220px;
  overflow: hidden;
  border: var(--line);
  border-radius: var(--radius-message);
  background: var(--team-message-fill);
}

.picture img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

progress {
  width: 80px;
  accent-color: var(--link-text);
}

.product {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  padding: 10px 12px;
  border: var(--line);
  border-radius: var(--radius-message);
}

.product img {
  flex: none;
  width: 64px;
  height: 64px;
  border-radius: calc(var(--radius-message) / 2);
  background: var(--team-message-fill);
  object-fit: cover;
}

.product div {
  display: grid;
  flex: 1;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  max-width: 100%;
}

.jump {
  position: absolute;
  bottom: 8px;
  left: 50%;
  translate: -50%;
  box-shadow: var(--lift);
  white-space: nowrap;
}

.typing {
  color: var(--muted-text);
}

.attachment {
  max-width: 85%;
  outline-color: var(--panel-text);
  outline-offset: 2px;
}

.attachment .file {
  max-width: none;
}

.welcome {
  margin-bottom: 6px;
}
