import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  /** One grey line under the heading. */
  detail?: string;
  children: ReactNode;
}

/** A card under a heading. */
export function Section({ title, detail, children }: Props): ReactElement {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
      )}
      {children}
    </Card>
  );
}
