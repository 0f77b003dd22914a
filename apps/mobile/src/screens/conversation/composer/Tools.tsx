import { memo } from 'react';
import type { PickedFile } from '../../../attachments/picked-file';
import { pickDocuments, pickPhotos } from '../../../attachments/pickers';
import { IconButton } from '../../../components/IconButton';
import { useStrings } from '../../../i18n';
import { useTheme } from '../../../theme';

/** What the user opened by hand. The next keystroke puts it away. */
export type Opened = 'tools' | 'emoji' | null;

interface Props {
  isFolded: boolean;
  isEmojiOpen: boolean;
  onOpen: (opened: Opened) => void;
  onPick: (picking: Promise<PickedFile[]>) => void;
}

/** The emoji, document and photo buttons, which fold into one when the text needs their room. */
export const Tools = memo(function Tools({ isFolded, isEmojiOpen, onOpen, onPick }: Props) {
  const t = useStrings();
  const { colors } = useTheme();
  const tool = { size: 22, color: colors.secondaryText };
  return (
    <>
      {/* One button in both roles, so that unfolding by keyboard keeps the focus. */}
      <IconButton
        {...tool}
        icon={isFolded ? 'plus' : 'emoji'}
        label={t(isFolded ? 'composer.showTools' : 'composer.emoji')}
        aria-expanded={isEmojiOpen}
        color={isEmojiOpen ? colors.accentText : tool.color}
        onPress={() => onOpen(isFolded ? 'tools' : isEmojiOpen ? null : 'emoji')}
      />
      {!isFolded && (
        <>
          <IconButton
            {...tool}
            icon="paperclip"
            label={t('composer.document')}
            onPress={() => onPick(pickDocuments())}
          />
          <IconButton
            {...tool}
            icon="image"
            label={t('composer.photo')}
            onPress={() => onPick(pickPhotos())}
          />
        </>
      )}
    </>
  );
});
