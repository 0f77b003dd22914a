import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface Selection {
  start: number;
  end: number;
}

interface Cursor {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
  /** The text with the insertion in place of the selection. The cursor moves behind it. */
  insertInto: (text: string, insertion: string) => string;
  /** Hands the cursor back to the user. */
  release: () => void;
}

export function useCursor(): Cursor {
  const current = useRef<Selection>(null);
  // Set just after an insertion only: an always controlled selection fights Android's keyboards.
  const [forced, setForced] = useState<Selection>();
  const release = (): void => setForced(undefined);

  return {
    release,
    inputProps: {
      selection: forced,
      onSelectionChange: ({ nativeEvent }) => {
        current.current = nativeEvent.selection;
        release();
      },
    },
    insertInto: (text, insertion) => {
      const { start, end } = current.current ?? { start: text.length, end: text.length };
      const head = text.slice(0, start) + insertion;
      current.current = { start: head.length, end: head.length };
      setForced(current.current);
      return head + text.slice(end);
    },
  };
}
