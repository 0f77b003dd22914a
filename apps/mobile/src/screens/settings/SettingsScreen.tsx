import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useSignedInUser } from '../../hooks/useSignedInUser';
import { useStrings } from '../../i18n';
import { closeAccountPage } from '../../navigation/actions';
import { PermissionBanner } from '../inbox/PermissionBanner';
import { SignOutSheet } from '../sign-in/SignOutSheet';
import { LanguageCard } from './LanguageCard';
import { NotificationsCard } from './NotificationsCard';
import { ThemeCard } from './ThemeCard';

export function SettingsScreen(): ReactElement {
  const t = useStrings();
  const { email } = useSignedInUser();
  const [isSigningOut, setSigningOut] = useState(false);
  return (
    <Page title={t('settings.title')} onBack={closeAccountPage} banner={<PermissionBanner />}>
      <LanguageCard />
      <ThemeCard />
      <NotificationsCard />
      <Text variant="small" tone="secondary">
        {t('settings.signedInAs', { email })}
      </Text>
      <Button variant="danger" label={t('shell.signOut')} onPress={() => setSigningOut(true)} />
      <SignOutSheet visible={isSigningOut} onClose={() => setSigningOut(false)} />
    </Page>
  );
}
