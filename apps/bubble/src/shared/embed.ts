import type { BubbleConfig } from '@live-chat/protocol/bubble-theme';

/** What the shop's page says, in its script line and its address. */
export interface Embed {
  /** Ends with a slash. */
  serverUrl: string;
  publicKey: string;
  trialToken: string | undefined;
  /** From the link in an emailed reply. */
  resumeToken: string | undefined;
}

/** What the loader has drawn, for the chat to build on. */
export interface Stage {
  root: ShadowRoot;
  /** Carries the theme's variables. */
  frame: HTMLElement;
  launcher: HTMLButtonElement;
}

/** Fired on the root when the loader has put the bubble back into a page that threw it out. */
export const ATTACHED_EVENT = 'attached';

export type OpenPanel = () => void;

/** The chat file's one export. */
export type StartChat = (embed: Embed, config: BubbleConfig, stage: Stage) => OpenPanel;

export const storagePrefix = (publicKey: string): string => `live-chat:${publicKey}:`;

/** Stored once the visitor has written, so that the loader fetches the chat without a click. */
export const HAS_WRITTEN_KEY = 'has-written';
