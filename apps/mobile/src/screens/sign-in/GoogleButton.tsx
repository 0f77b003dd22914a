import { ApiError, type GoogleProof } from '@live-chat/protocol';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { fetchSignInOptions, startGoogleSignIn, verifyGoogle } from '../../api/auth';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import type { SentMail } from '../../hooks/useEmailSignIn';
import { useLocale, useStrings } from '../../i18n';
import { chooseServer } from '../../stores/chosen-server';
import { newcomerWith, signIn } from '../../stores/sign-in';
import { RETURN_TO, takeReturnedProof, visitGoogle } from './google-page';

interface Props {
  server: string;
  /** Google does not vouch for the address, so the server has sent a link to it. */
  onSent: (mail: SentMail) => void;
}

const isRefused = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'invalid_sign_in';

/** Drawn only for a server that has a Google client id. */
export function GoogleButton({ server, onSent }: Props): ReactElement {
  const t = useStrings();
  const locale = useLocale();
  const options = useQuery({
    queryKey: ['sign-in-options', server],
    queryFn: () => fetchSignInOptions(server),
  });
  const { mutate, isPending, error } = useMutation({
    async mutationFn(returned: GoogleProof | null) {
      const proof = returned ?? (await visitGoogle(await startGoogleSignIn(server, RETURN_TO)));
      if (!proof) return;
      const outcome = await verifyGoogle(server, { ...proof, locale });
      if ('sessionToken' in outcome) return signIn(await newcomerWith(server, outcome));
      const { mailDelivery } = options.data ?? (await fetchSignInOptions(server));
      chooseServer(server);
      onSent({ server, email: outcome.confirmEmail, mailDelivery });
    },
  });

  useEffect(() => {
    const returned = takeReturnedProof();
    if (returned) mutate(returned);
  }, [mutate]);

  return (
    <>
      {options.data?.googleClientId !== undefined && (
        <Button
          variant="outline"
          label={t('signIn.google')}
          busy={isPending}
          onPress={() => mutate(null)}
        />
      )}
      <InlineError error={isRefused(error) ? t('signIn.googleRefused') : error} />
    </>
  );
}
