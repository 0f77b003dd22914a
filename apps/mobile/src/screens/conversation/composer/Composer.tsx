import { useCallback, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { PickedFile } from '../../../attachments/picked-file';
import { Icon } from '../../../components/Icon';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useStrings } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import { ReplyBar } from './ReplyBar';
import { TrayStrip } from './TrayStrip';
import { useBrowserInput } from './useBrowserInput';
import { useReply } from './useReply';

interface Props {
  conversationId: string;
  placeholder: string;
}

export function Composer({ conversationId, placeholder }: Props): ReactElement {
  const { conversations, sites } = useTeamClient();
  const siteId = useStore(conversations.store, () => conversations.get(conversationId)?.siteId);
  const isReadOnly = useStore(sites.store, ({ items }) =>
    items.some((site) => site.id === siteId && site.readOnly),
  );
  if (isReadOnly) return <ReadOnlyNotice />;
  return <Editor key={conversationId} conversationId={conversationId} placeholder={placeholder} />;
}

function Editor({ conversationId, placeholder }: Props): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const { text, files, tray, errors, canSend, type, send } = useReply(conversationId);
  const isDropTarget = useBrowserInput(frame, (picked) => tray.add(picked));
  const addWhenPicked = useCallback(
    (picking: Promise<PickedFile[]>) => {
      picking.then(
        (picked) => tray.add(picked),
        () => tray.report({ kind: 'pickFailed' }),
      );
    },
    [tray],
  );
  return (
    <View ref={frame} style={styles.column}>
      {errors.length > 0 && (
        <View style={styles.errors}>
          <InlineError error={errors.join('\n')} />
        </View>
      )}
      <TrayStrip files={files} onRemove={(id) => tray.remove(id)} />
      <ReplyBar
        text={text}
        placeholder={placeholder}
        canSend={canSend}
        isDropTarget={isDropTarget}
        onChangeText={type}
        onSend={send}
        onPick={addWhenPicked}
      />
    </View>
  );
}

function ReadOnlyNotice(): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.column}>
      <View role="status" style={styles.notice}>
        <Icon name="alert" color={colors.secondaryText} />
        <Text variant="small" tone="secondary" style={styles.sentence}>
          {t('composer.readOnly')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  errors: { paddingHorizontal: space.xs },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
  sentence: { flex: 1 },
}));
