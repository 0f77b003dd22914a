import type { ReactElement } from 'react';
import { Text } from '../../components/Text';

export function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" tone="secondary">
      {children}
    </Text>
  );
}
