import { useEffect, useEffectEvent, useState } from 'react';
import { pickedFile } from '../../../attachments/picked-file';
import type { UseBrowserInput } from './useBrowserInput';

const carriesFiles = (data: DataTransfer | null): data is DataTransfer =>
  data?.types.includes('Files') ?? false;

/** Takes files pasted or dropped anywhere on the page, and keeps the focus in the reply box. */
export const useBrowserInput: UseBrowserInput = (composer, onFiles) => {
  const [isDragging, setIsDragging] = useState(false);
  const take = useEffectEvent((event: Event, { files }: DataTransfer) => {
    event.preventDefault();
    onFiles([...files].map((file) => pickedFile(URL.createObjectURL(file), file.name, file.type)));
  });

  useEffect(() => {
    const element = composer.current;
    if (!(element instanceof HTMLElement)) return;
    const listeners = new AbortController();
    const on = <Type extends keyof DocumentEventMap>(
      type: Type,
      listener: (event: DocumentEventMap[Type]) => void,
    ): void =>
      document.addEventListener(
        type,
        (event) => {
          // A screen that lies under another stays mounted.
          if (!element.closest('[aria-hidden="true"]')) listener(event);
        },
        { signal: listeners.signal },
      );

    on('paste', (event) => {
      if (carriesFiles(event.clipboardData) && !isRichText(event.clipboardData)) {
        take(event, event.clipboardData);
      }
    });
    on('dragover', (event) => {
      if (!carriesFiles(event.dataTransfer)) return;
      event.preventDefault();
      setIsDragging(true);
    });
    on('dragleave', ({ relatedTarget }) => {
      if (!relatedTarget) setIsDragging(false);
    });
    on('drop', (event) => {
      setIsDragging(false);
      if (carriesFiles(event.dataTransfer)) take(event, event.dataTransfer);
    });
    // A pressed button would take the focus, and with it a phone's keyboard.
    on('mousedown', (event) => {
      const { target } = event;
      if (target instanceof Element && element.contains(target.closest('button'))) {
        event.preventDefault();
      }
    });
    return () => listeners.abort();
  }, [composer]);

  return isDragging;
};

/** Office programs put a picture of the copied text on the clipboard beside the text itself. */
function isRichText({ types }: DataTransfer): boolean {
  return types.includes('text/plain') && types.includes('text/html');
}
