import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useStrings } from '../../i18n';
import { ALERT_SWITCHES, useAlertSwitches } from '../../notifications/alert-switches';

export function NotificationsCard(): ReactElement {
  const t = useStrings();
  const switches = useAlertSwitches();
  return (
    <Section title={t('settings.notifications')} detail={t('settings.notificationsDetail')}>
      {ALERT_SWITCHES.map((name) => (
        <SwitchRow
          key={name}
          label={t(`settings.switches.${name}`)}
          isOn={switches[name]}
          onChange={(isOn) => useAlertSwitches.setState({ [name]: isOn })}
        />
      ))}
    </Section>
  );
}
