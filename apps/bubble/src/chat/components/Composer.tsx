import { isComposing, OWN_CONVERSATION } from '@live-chat/sync';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { useConnection } from '../hooks/useConnection';
import type { Sending } from '../hooks/useSending';
import { useStore } from '../hooks/useStore';
import { t } from '../strings';
import { EmojiPicker } from './EmojiPicker';
import { IconButton } from './IconButton';

export function Composer({ sending }: { sending: Sending }): VNode {
  const draft = useStore(useConnection().client.drafts.store)[OWN_CONVERSATION] ?? '';
  const [showsEmoji, setShowsEmoji] = useState(false);
  const field = useRef<HTMLTextAreaElement>(null);
  const picker = useRef<HTMLInputElement>(null);

  function sendOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || isComposing(event)) return;
    event.preventDefault();
    sending.sendDraft();
  }

  function insert(emoji: string): void {
    const textarea = field.current;
    if (!textarea) return;
    textarea.setRangeText(emoji, textarea.selectionStart, textarea.selectionEnd, 'end');
    textarea.focus();
    sending.type(textarea.value);
    setShowsEmoji(false);
  }

  return (
    <div class="composer">
      {sending.problem && (
        <p class="error" role="alert">
          {sending.problem}
        </p>
      )}
      <div class="pill">
        <div class="growing" data-text={draft}>
          <textarea
            ref={field}
            rows={1}
            dir="auto"
            enterkeyhint="send"
            aria-label={t.message}
            placeholder={t.message}
            value={draft}
            onInput={({ currentTarget }) => sending.type(currentTarget.value)}
            onKeyDown={sendOnEnter}
          />
        </div>
        <IconButton
          icon="smile"
          look="tool"
          label={t.emoji}
          aria-expanded={showsEmoji}
          onClick={() => setShowsEmoji(!showsEmoji)}
        />
        <IconButton
          icon="clip"
          look="tool"
          label={t.attach}
          onClick={() => picker.current?.click()}
        />
        <IconButton
          icon="up"
          look="send"
          label={t.send}
          aria-disabled={draft.trim() === ''}
          // The field keeps the focus, so that a phone's keyboard stays up.
          onMouseDown={(event) => event.preventDefault()}
          onClick={sending.sendDraft}
        />
      </div>
      {showsEmoji && <EmojiPicker onPick={insert} />}
      <input
        ref={picker}
        type="file"
        multiple
        hidden
        onChange={({ currentTarget }) => {
          sending.sendFiles(currentTarget.files ?? []);
          currentTarget.value = '';
        }}
      />
    </div>
  );
}
