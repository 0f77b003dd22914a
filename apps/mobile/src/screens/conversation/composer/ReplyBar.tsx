import { useRef, useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, type TextInput } from 'react-native';
import type { PickedFile } from '../../../attachments/picked-file';
import { pickDocuments, pickPhotos } from '../../../attachments/pickers';
import { IconButton } from '../../../components/IconButton';
import { useStrings } from '../../../i18n';
import { useTheme } from '../../../theme';
import { EmojiPicker } from './EmojiPicker';
import { Pill, RING_WIDTH } from './Pill';
import { ReplyInput } from './ReplyInput';
import { SendButton } from './SendButton';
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
  const { colors, size, space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const input = useRef<TextInput>(null);
  const cursor = useCursor();
  const [width, setWidth] = useState(Infinity);
  const [isFocused, setIsFocused] = useState(false);
  /** What the user opened by hand. The next keystroke puts it away. */
  const [opened, setOpened] = useState<'tools' | 'emoji' | null>(null);

  const room = width - 2 * RING_WIDTH - space.lg - UNFOLDED_BUTTONS * size.touch;
  const needsRoom = (line: string): boolean => line.length * LETTER_WIDTH * fontScale > room;
  const isFolded = opened === null && (needsRoom(text) || needsRoom(placeholder));

  // So that Enter sends what was added. On a phone this would raise the keyboard unasked.
  const focusInBrowser = (): void => {
    if (Platform.OS === 'web') input.current?.focus();
  };
  const insert = (emoji: string): void => {
    onChangeText(cursor.insertInto(text, emoji));
    focusInBrowser();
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
  const pickWith = (picker: () => Promise<PickedFile[]>) => (): void => {
    setOpened(null);
    onPick(picker());
    focusInBrowser();
  };
  const tool = { size: 22, color: colors.secondaryText };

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
        {/* One button in both roles, so that unfolding by keyboard keeps the focus. */}
        <IconButton
          {...tool}
          icon={isFolded ? 'plus' : 'emoji'}
          label={t(isFolded ? 'composer.showTools' : 'composer.emoji')}
          aria-expanded={opened === 'emoji'}
          color={opened === 'emoji' ? colors.accentText : tool.color}
          onPress={() => setOpened(isFolded ? 'tools' : opened === 'emoji' ? null : 'emoji')}
        />
        {!isFolded && (
          <>
            <IconButton
              {...tool}
              icon="paperclip"
              label={t('composer.document')}
              onPress={pickWith(pickDocuments)}
            />
            <IconButton
              {...tool}
              icon="image"
              label={t('composer.photo')}
              onPress={pickWith(pickPhotos)}
            />
          </>
        )}
        <SendButton isReady={canSend} onPress={send} />
      </Pill>
    </>
  );
}
