import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { usePlan } from '../hooks/usePlan';
import { useSignedInUser } from '../hooks/useSignedInUser';
import { useStrings } from '../i18n';
import { SignOutSheet } from '../screens/sign-in/SignOutSheet';
import { makeStyles, useTheme } from '../theme';
import { openAccountPage } from './actions';

export function Sidebar({ isShown }: { isShown: boolean }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { email } = useSignedInUser();
  const plan = usePlan();
  const [isSigningOut, setSigningOut] = useState(false);
  const item = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <SidebarItem icon={icon} label={label} onPress={onPress} disabled={!isShown} />
  );

  return (
    <View
      aria-hidden={!isShown}
      style={[styles.sidebar, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.row}>
        <Text variant="title">{t('common.appName')}</Text>
      </View>
      <ScrollView>
        {item('team', t('team.title'), () => openAccountPage('Team'))}
        {item('stats', t('stats.title'), () => openAccountPage('Stats'))}
        {item('code', t('developer.title'), () => openAccountPage('Developer'))}
        {item('card', t('plan.title'), () => openAccountPage('Plan'))}
        {item('settings', t('settings.title'), () => openAccountPage('Settings'))}
        {item('sign-out', t('shell.signOut'), () => setSigningOut(true))}
      </ScrollView>
      <View style={styles.row}>
        <Text variant="caption" tone="faint" style={styles.label}>
          {email} · {t(`shell.plans.${plan}`)}
        </Text>
      </View>
      <SignOutSheet visible={isSigningOut} onClose={() => setSigningOut(false)} />
    </View>
  );
}

interface ItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Keeps the keyboard out of a sidebar that has slid away. */
  disabled: boolean;
}

function SidebarItem({ icon, label, ...pressable }: ItemProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressable}
    >
      <Icon name={icon} size={24} color={colors.text} />
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  sidebar: { flex: 1 },
  row: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg + space.xs,
  },
  label: { flex: 1 },
  pressed: { backgroundColor: colors.selected },
}));
