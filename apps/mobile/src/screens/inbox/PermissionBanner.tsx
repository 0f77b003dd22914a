import { useState, type ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useStrings } from '../../i18n';
import { notifier } from '../../notifications/notifier';
import { usePermission } from '../../notifications/usePermission';
import { NoticeStrip } from './NoticeStrip';

export function PermissionBanner(): ReactElement | null {
  const t = useStrings();
  const { permission, request } = usePermission();
  const [showsSteps, setShowsSteps] = useState(false);

  if (permission === 'askable') {
    return (
      <NoticeStrip
        icon="bell"
        text={t('inbox.alerts.ask')}
        actionLabel={t('inbox.alerts.turnOn')}
        onAction={request}
      />
    );
  }
  if (permission !== 'denied') return null;

  const { openSettings } = notifier;
  return (
    <>
      <NoticeStrip
        icon="bell"
        text={t('inbox.alerts.denied')}
        actionLabel={t('inbox.alerts.settings')}
        onAction={() => (openSettings ? void openSettings() : setShowsSteps(true))}
      />
      <Sheet
        visible={showsSteps}
        title={t('inbox.alerts.browserTitle')}
        onClose={() => setShowsSteps(false)}
      >
        <Text tone="secondary">{t('inbox.alerts.browserSteps')}</Text>
      </Sheet>
    </>
  );
}
