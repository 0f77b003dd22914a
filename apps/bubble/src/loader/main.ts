import type { ErrorBody } from '@live-chat/protocol';
import type { BubbleConfig } from '@live-chat/protocol/bubble-theme';
import type { Embed } from '../shared/embed';
import { loadChatOnDemand } from './chat-on-demand';
import { takeResumeToken } from './resume-link';
import { drawStage } from './stage';

const STARTED = Symbol.for('live-chat.bubble');

function readEmbed(): Embed {
  const script = document.currentScript;
  if (!(script instanceof HTMLScriptElement) || !script.dataset.site) {
    throw new Error('Its script tag needs a data-site attribute.');
  }
  return {
    serverUrl: new URL('.', script.src).href,
    publicKey: script.dataset.site,
    trialToken: script.dataset.trial,
    resumeToken: takeResumeToken(),
  };
}

async function fetchConfig({ serverUrl, publicKey, trialToken }: Embed): Promise<BubbleConfig> {
  const query = new URLSearchParams({ site: publicKey });
  if (trialToken) query.set('trial', trialToken);
  const response = await fetch(`${serverUrl}bubble/config?${query}`, { credentials: 'omit' });
  const body: unknown = await response.json();
  if (!response.ok) throw new Error((body as { error: ErrorBody }).error.message);
  return body as BubbleConfig;
}

async function start(): Promise<void> {
  const embed = readEmbed();
  const config = await fetchConfig(embed);
  loadChatOnDemand(embed, config, drawStage(config.theme));
}

// The snippet may be pasted twice, or run again by a router that swaps pages.
if (!(STARTED in window)) {
  Object.assign(window, { [STARTED]: true });
  start().catch((error: unknown) => {
    console.warn(`The chat bubble is not shown on ${location.hostname}. ${String(error)}`);
  });
}
