import { render } from 'preact';
import { adoptStyles } from '../shared/adopt-styles';
import { ATTACHED_EVENT, type StartChat } from '../shared/embed';
import { Chat } from './components/Chat';
import { ConnectionContext } from './hooks/useConnection';
import { connect, type Connection } from './io/connect';
import composerCss from './styles/composer.css';
import panelCss from './styles/panel.css';
import threadCss from './styles/thread.css';

export const startChat: StartChat = (embed, config, { root, frame, launcher }) => {
  const container = frame.appendChild(document.createElement('div'));
  let connection: Connection | undefined;
  let isOpen = false;

  function draw(): void {
    if (!connection) return;
    render(
      <ConnectionContext.Provider value={connection}>
        <Chat config={config} isOpen={isOpen} onClose={close} />
      </ConnectionContext.Provider>,
      container,
    );
  }

  function close(): void {
    isOpen = false;
    draw();
    launcher.focus();
  }

  adoptStyles(root, panelCss + threadCss + composerCss);
  launcher.setAttribute('aria-describedby', 'unread');
  // To the shop's shortcuts, a key pressed in a shadow root does not look like typing in a field.
  for (const type of ['keydown', 'keypress', 'keyup']) {
    container.addEventListener(type, (event) => event.stopPropagation());
  }
  // A panel that has been out of the page has lost its scroll position, and is no longer modal.
  root.addEventListener(ATTACHED_EVENT, () => {
    render(null, container);
    draw();
  });
  connect(embed, (ready) => {
    connection = ready;
    draw();
  });

  return () => {
    isOpen = true;
    draw();
  };
};
