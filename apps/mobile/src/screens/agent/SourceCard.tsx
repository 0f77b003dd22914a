import type { CatalogSource } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { removeSource, syncSource } from '../../api/sources';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { Text, type Tone } from '../../components/Text';
import { isBeingRead, useSourceWrite } from '../../hooks/useSources';
import { useLocale, useStrings } from '../../i18n';
import { makeStyles } from '../../theme';
import { describeContents } from './describe-source';

const STATUS_TONES: Record<CatalogSource['status'], Tone> = {
  pending: 'accent',
  syncing: 'accent',
  ready: 'agent',
  error: 'error',
};

interface Props {
  source: CatalogSource;
  /** Asks for another file, or another address and keys. */
  onReplace: () => void;
}

export function SourceCard({ source, onReplace }: Props): ReactElement {
  const t = useStrings();
  const locale = useLocale();
  const styles = useStyles();
  const sync = useSourceWrite(syncSource);
  const remove = useSourceWrite(removeSource);
  const [isRemoving, setRemoving] = useState(false);
  const { kind, status, config, errorCode, errorDetail } = source;
  const name = t(`agent.kinds.${kind}`);
  const removal = t('agent.sources.remove', { name });

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.heading}>
        <Text weight="semibold">{name}</Text>
        <Text role="status" variant="label" tone={STATUS_TONES[status]}>
          {t(`agent.status.${status}`)}
        </Text>
      </View>
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {config.fileName ?? config.url}
      </Text>
      {describeContents(source, t, locale).map((line) => (
        <Text key={line} variant="small" tone="faint">
          {line}
        </Text>
      ))}
      <InlineError
        error={
          sync.error ?? (errorCode && t(`agent.errors.${errorCode}`, { detail: errorDetail ?? '' }))
        }
      />
      <View style={styles.footer}>
        <View style={styles.replace}>
          <Button
            compact
            variant="outline"
            label={t('agent.sources.replace')}
            onPress={onReplace}
          />
        </View>
        {kind !== 'file' && (
          <IconButton
            icon="refresh"
            size={20}
            label={t('agent.sources.sync')}
            disabled={sync.isPending || isBeingRead(source)}
            onPress={() => sync.mutate(source)}
          />
        )}
        <IconButton icon="trash" size={20} label={removal} onPress={() => setRemoving(true)} />
      </View>
      {isRemoving && (
        <ConfirmSheet
          title={removal}
          detail={t('agent.sources.removeDetail')}
          confirmLabel={t('common.remove')}
          call={remove}
          onConfirm={() => remove.mutate(source)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  card: { gap: space.xs, padding: space.md, backgroundColor: colors.canvas },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  footer: { flexDirection: 'row', alignItems: 'center' },
  replace: { flex: 1, alignItems: 'flex-start' },
}));
