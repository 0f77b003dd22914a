import type { VNode } from 'preact';
import { t } from '../strings';

const EMOJI = '👍 🙏 😊 😀 😂 😍 🤔 😕 😢 😮 👋 👌 👏 🎉 ❤️ 🔥'.split(' ');

export function EmojiPicker({ onPick }: { onPick: (emoji: string) => void }): VNode {
  return (
    <div class="emoji" role="group" aria-label={t.emoji}>
      {EMOJI.map((emoji) => (
        <button key={emoji} class="icon-button" onClick={() => onPick(emoji)}>
          {emoji}
        </button>
      ))}
    </div>
  );
}
