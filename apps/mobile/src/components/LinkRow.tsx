import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { SettingRow } from './SettingRow';

/** A row that leads to another screen or a sheet. */
export function LinkRow(props: Omit<ComponentProps<typeof SettingRow>, 'children'>): ReactElement {
  const { colors } = useTheme();
  return (
    <SettingRow {...props}>
      <Icon name="chevron-right" color={colors.faintText} />
    </SettingRow>
  );
}
