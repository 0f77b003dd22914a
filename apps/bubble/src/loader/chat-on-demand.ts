import type { BubbleConfig } from '@live-chat/protocol/bubble-theme';
import {
  HAS_WRITTEN_KEY,
  storagePrefix,
  type Embed,
  type OpenPanel,
  type Stage,
  type StartChat,
} from '../shared/embed';
import { drawLoadFailure } from './stage';

function hasWritten({ publicKey }: Embed): boolean {
  try {
    return localStorage.getItem(storagePrefix(publicKey) + HAS_WRITTEN_KEY) !== null;
  } catch {
    return false;
  }
}

/**
 * The server may have been upgraded since this loader was fetched, and browsers remember a failed
 * import. So the second try asks for the current chat, at an address of its own.
 */
function importChat({ serverUrl }: Embed): Promise<{ startChat: StartChat }> {
  return import(`${serverUrl}bubble/${CHAT_FILE}`).catch(
    () => import(`${serverUrl}bubble/chat.js?at=${Date.now()}`),
  ) as Promise<{ startChat: StartChat }>;
}

/** Fetches the chat at the first click, or at once for a visitor who may have a reply waiting. */
export function loadChatOnDemand(embed: Embed, config: BubbleConfig, stage: Stage): void {
  let chat: Promise<OpenPanel | undefined> | undefined;
  let failureNote: HTMLElement | undefined;

  function start(): Promise<OpenPanel | undefined> {
    return (chat ??= importChat(embed)
      .then(({ startChat }) => startChat(embed, config, stage))
      .catch(() => (chat = undefined)));
  }

  async function open(): Promise<void> {
    stage.launcher.setAttribute('aria-busy', 'true');
    const openPanel = await start();
    stage.launcher.removeAttribute('aria-busy');
    failureNote?.remove();
    if (openPanel) openPanel();
    else failureNote = drawLoadFailure(stage);
  }

  function resume(): void {
    // A failure here is told to nobody: the next click tries again.
    if (hasWritten(embed)) void start();
  }

  stage.launcher.addEventListener('click', () => void open());
  stage.launcher.addEventListener('blur', () => failureNote?.remove());
  addEventListener('storage', resume);
  if (embed.resumeToken) void open();
  else resume();
}
