import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError, LIMITS } from '@live-chat/protocol';
import { signInCodeSchema } from '@live-chat/protocol/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { InlineError } from '../../components/InlineError';
import { useCodeSignIn, type SentMail } from '../../hooks/useEmailSignIn';
import { useStrings } from '../../i18n';
import { WordmarkPage } from './WordmarkPage';

const formSchema = z.object({ code: signInCodeSchema });

/** The daily cap on guesses, unlike a passing rate limit, names no time to wait. */
const isDailyCap = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'rate_limited' && error.retryAfterMs === undefined;

export function CodeStep({
  mail,
  onStartOver,
}: {
  mail: SentMail;
  onStartOver: () => void;
}): ReactElement {
  const t = useStrings();
  const verify = useCodeSignIn(mail);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const submit = (): void => {
    if (!verify.isPending) void handleSubmit(({ code }) => verify.mutate(code))();
  };
  const lead = mail.mailDelivery === 'terminal' ? 'signIn.mailInTerminal' : 'signIn.mailSent';

  return (
    <WordmarkPage lead={t(lead, { email: mail.email })}>
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        invalid={t('signIn.codeInvalid', { digits: LIMITS.signInCodeDigits })}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <InlineError error={isDailyCap(verify.error) ? t('signIn.codesSpent') : verify.error} />
      <Button label={t('signIn.submit')} busy={verify.isPending} onPress={submit} />
      <Button variant="quiet" label={t('signIn.startOver')} onPress={onStartOver} />
    </WordmarkPage>
  );
}
