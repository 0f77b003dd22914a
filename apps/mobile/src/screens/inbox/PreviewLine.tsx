import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';
import type { RowPreview } from './row-preview';

interface Props {
  preview: RowPreview;
  isUnread: boolean;
}

export function PreviewLine({ preview, isUnread }: Props): ReactElement {
  const { colors } = useTheme();
  const { icon, prefix, prefixTone, text, tone = isUnread ? 'primary' : 'secondary' } = preview;
  const iconColor = prefixTone === 'error' ? colors.errorText : colors.secondaryText;
  return (
    <>
      {icon && (
        <View role={preview.iconLabel ? 'img' : undefined} aria-label={preview.iconLabel}>
          <Icon name={icon} size={16} color={iconColor} />
        </View>
      )}
      <Text variant="small" tone={tone} numberOfLines={1} style={styles.words}>
        {prefix && (
          <Text variant="small" tone={prefixTone ?? tone}>
            {`${prefix} `}
          </Text>
        )}
        {text}
      </Text>
      {preview.aside && (
        <Text variant="small" tone="accent">
          {preview.aside}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Right-to-left text would otherwise move to the far side of the row.
  words: { flex: 1, textAlign: 'left' },
});
