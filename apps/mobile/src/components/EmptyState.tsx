import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, body, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {body !== undefined && (
        <Text tone="secondary" weight="light" style={styles.centred}>
          {body}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button label={action.label} onPress={() => action.onPress()} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  frame: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  centred: { textAlign: 'center' },
  action: { marginTop: space.lg },
}));
