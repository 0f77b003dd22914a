import type { BubbleTheme } from '@live-chat/protocol/bubble-theme';
import { adoptStyles } from '../shared/adopt-styles';
import { ATTACHED_EVENT, type Stage } from '../shared/embed';
import { locale } from '../shared/locale';
import css from './launcher.css';
import { t } from './strings';

/** `{ radius: { panel: 8 } }` becomes `--radius-panel: 8px`. */
function setVariables(element: HTMLElement, values: object, prefix = '-'): void {
  for (const [key, value] of Object.entries(values) as [string, object | string | number][]) {
    const name = `${prefix}-${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    if (typeof value === 'object') setVariables(element, value, name);
    else element.style.setProperty(name, typeof value === 'number' ? `${value}px` : value);
  }
}

/** Beside the body, the bubble escapes its transforms and keeps its focus when it is replaced. */
function keepInPage(host: HTMLElement): void {
  const observer = new MutationObserver(attach);
  function attach(): void {
    const page = document.firstElementChild;
    if (!page || host.isConnected) return;
    page.append(host);
    host.shadowRoot?.dispatchEvent(new Event(ATTACHED_EVENT));
    observer.observe(page, { childList: true });
  }
  observer.observe(document, { childList: true });
  attach();
}

export function drawStage(theme: BubbleTheme): Stage {
  const host = document.createElement('live-chat-bubble');
  const root = host.attachShadow({ mode: 'open' });
  adoptStyles(root, css);

  const launcher = document.createElement('button');
  launcher.className = 'launcher';
  launcher.setAttribute('aria-label', t.open);
  launcher.setAttribute('aria-haspopup', 'dialog');

  const frame = document.createElement('div');
  frame.className = theme.outlined ? 'frame outlined' : 'frame';
  frame.lang = locale;
  setVariables(frame, theme);

  launcher.append(drawIcon());
  frame.append(launcher);
  root.append(frame);
  keepInPage(host);
  return { root, frame, launcher };
}

function drawIcon(): SVGElement {
  const namespace = 'http://www.w3.org/2000/svg';
  const icon = document.createElementNS(namespace, 'svg');
  const path = document.createElementNS(namespace, 'path');
  icon.setAttribute('viewBox', '0 0 24 24');
  path.setAttribute(
    'd',
    'M7 4h10a4 4 0 0 1 4 4v5a4 4 0 0 1-4 4h-5l-5 4v-4a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4zM9 10.5q3 2.5 6 0',
  );
  icon.append(path);
  return icon;
}

export function drawLoadFailure({ frame }: Stage): HTMLElement {
  const note = document.createElement('p');
  note.className = 'load-failure';
  note.setAttribute('role', 'alert');
  note.textContent = t.unavailable;
  frame.append(note);
  return note;
}
