import type { BubbleConfig } from '@live-chat/protocol/bubble-theme';
import { isComposing } from '@live-chat/sync';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useConnection } from '../hooks/useConnection';
import { useDialog } from '../hooks/useDialog';
import { useSending } from '../hooks/useSending';
import { useStore } from '../hooks/useStore';
import { t } from '../strings';
import { Composer } from './Composer';
import { DetailsForm } from './DetailsForm';
import { IconButton } from './IconButton';
import { Thread } from './Thread';

interface Props {
  config: BubbleConfig;
  onClose: () => void;
}

export function Panel({ config, onClose }: Props): VNode {
  const { showOffline } = useStore(useConnection().client.link.store);
  const [showsDetails, setShowsDetails] = useState(false);
  const dialog = useDialog();
  const sending = useSending();

  /** For when the control that holds the focus is about to go. */
  const focusThread = (): void => dialog.current?.querySelector<HTMLElement>('.scroller')?.focus();

  function closeOnEscape(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || isComposing(event)) return;
    event.preventDefault();
    onClose();
  }

  function takeFiles(event: Event, transfer: DataTransfer | null): void {
    if (!transfer?.files.length) return;
    event.preventDefault();
    sending.sendFiles(transfer.files);
  }

  return (
    <dialog
      ref={dialog}
      class="panel"
      aria-labelledby="title"
      onKeyDown={closeOnEscape}
      // Android's Back button closes a modal dialog without asking.
      onClose={({ currentTarget }) => currentTarget.open || onClose()}
      onDragOver={(event) => event.dataTransfer?.types.includes('Files') && event.preventDefault()}
      onDrop={(event) => takeFiles(event, event.dataTransfer)}
      onPaste={(event) => {
        // Cells copied from a spreadsheet come with a picture of themselves.
        if (!event.clipboardData?.types.includes('text/plain')) {
          takeFiles(event, event.clipboardData);
        }
      }}
    >
      <div class="header">
        <h2 id="title" dir="auto">
          {config.siteName}
        </h2>
        <IconButton
          icon="person"
          label={t.details}
          aria-expanded={showsDetails}
          onClick={() => setShowsDetails(!showsDetails)}
        />
        <IconButton icon="close" label={t.close} onClick={onClose} />
      </div>
      <p class="offline" role="status">
        {showOffline && t.offline}
      </p>
      {showsDetails && (
        <DetailsForm
          asksName
          onSaved={() => {
            focusThread();
            setShowsDetails(false);
          }}
        />
      )}
      <Thread
        config={config}
        onIntroduce={() => setShowsDetails(true)}
        onQuickReply={(text) => {
          focusThread();
          sending.sendText(text);
        }}
      />
      <Composer sending={sending} />
    </dialog>
  );
}
