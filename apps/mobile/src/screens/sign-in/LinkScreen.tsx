import { isRefusal } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Spinner } from '../../components/Spinner';
import { useStrings } from '../../i18n';
import { dismissLink, followLink, switchTo, type LinkStep } from '../../stores/link-sign-in';
import { useRunningClient } from '../../stores/running-client';
import { UnsentWarning } from './UnsentWarning';
import { WordmarkPage } from './WordmarkPage';

/** What an opened sign-in link has to ask or report. */
export function LinkScreen({ step }: { step: LinkStep }): ReactElement {
  const t = useStrings();
  const { client } = useRunningClient();
  const cancel = <Button variant="outline" label={t('common.cancel')} onPress={dismissLink} />;

  switch (step.name) {
    case 'working':
      return <Spinner />;
    case 'other-server':
      return (
        <WordmarkPage lead={t('signIn.otherServer', { server: step.link.server })}>
          <Button label={t('signIn.useServer')} onPress={() => followLink(step.link)} />
          {cancel}
        </WordmarkPage>
      );
    case 'other-user': {
      const { email } = step.newcomer.session.me.user;
      return (
        <WordmarkPage lead={t('signIn.otherUser', { email, current: step.currentEmail })}>
          {client && <UnsentWarning client={client} />}
          <Button label={t('signIn.switchUser')} onPress={() => switchTo(step.newcomer)} />
          {cancel}
        </WordmarkPage>
      );
    }
    case 'failed':
      return (
        <WordmarkPage>
          <InlineError
            error={step.error}
            onRetry={isRefusal(step.error) ? undefined : step.retry}
          />
          <Button label={t('common.back')} onPress={dismissLink} />
        </WordmarkPage>
      );
  }
}
