import { useCallback, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Platform, useWindowDimensions, type TextInput } from 'react-native';
import type { PickedFile } from '../../../attachments/picked-file';
import { useStrings } from '../../../i18n';
import { useTheme } from '../../../theme';
import { EmojiPicker } from './EmojiPicker';
import { Pill, RING_WIDTH } from './Pill';
import { ReplyInput } from './ReplyInput';
import { SendButton } from './SendButton';
import { Tools, type Opened } from './Tools';
import { useCursor } from './useCursor';

/** A little over Lexend's average at 16 px, so that the icons fold before the line wraps. */
const LETTER_WIDTH = 8.6;
const UNFOLDED_BUTTONS = 4;

interface Props {
  text: string;
  placeholder: string;
  canSend: boolean;
  isDropTarget: boolean;
  onChangeText: (text: string) => void;
  onPick: (picking: Promise<PickedFile[]>) => void;
  onSend: () => void;
}

export function ReplyBar(props: Props): ReactElement {
  const { text, placeholder, canSend, isDropTarget, onChangeText, onPick, onSend } = props;
  const t = useStrings();
  const { size, space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const cursor = useCursor();
  const [width, setWidth] = useState(Infinity);
  const [isFocused, setIsFocused] = useState(false);
  const [opened, setOpened] = useState<Opened>(null);

  const room = width - 2 * RING_WIDTH - space.lg - UNFOLDED_BUTTONS * size.touch;
  const needsRoom = (line: string): boolean => line.length * LETTER_WIDTH * fontScale > room;
  const isFolded = opened === null && (needsRoom(text) || needsRoom(placeholder));

  const insert = (emoji: string): void => {
    onChangeText(cursor.insertInto(text, emoji));
    focusInBrowser(input);
  };
  const type = (typed: string): void => {
    cursor.release();
    setOpened(null);
    onChangeText(typed);
  };
  const send = (): void => {
    setOpened(null);
    onSend();
    input.current?.focus();
  };
  const pick = useCallback(
    (picking: Promise<PickedFile[]>) => {
      setOpened(null);
      onPick(picking);
      focusInBrowser(input);
    },
    [onPick],
  );

  return (
    <>
      {opened === 'emoji' && <EmojiPicker onPick={insert} />}
      <Pill
        isLit={isFocused || isDropTarget}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <ReplyInput
          inputRef={input}
          value={text}
          placeholder={isDropTarget ? t('composer.dropFiles') : placeholder}
          onChangeText={type}
          onSend={send}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...cursor.inputProps}
        />
        <Tools
          isFolded={isFolded}
          isEmojiOpen={opened === 'emoji'}
          onOpen={setOpened}
          onPick={pick}
        />
        <SendButton isReady={canSend} onPress={send} />
      </Pill>
    </>
  );
}

/** So that Enter sends what was added. On a phone this would raise the keyboard unasked. */
function focusInBrowser(input: RefObject<TextInput | null>): void {
  if (Platform.OS === 'web') input.current?.focus();
}
