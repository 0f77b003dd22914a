import type { SignInOptions } from '@live-chat/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { fetchSignInOptions, sendSignInEmail } from '../api/auth';
import { useLocale } from '../i18n';
import { chooseServer } from '../stores/chosen-server';
import { redeem, signIn } from '../stores/sign-in';

interface Addressee {
  server: string;
  email: string;
}

export type SentMail = Addressee & SignInOptions;

export function useSendSignInMail(): UseMutationResult<SentMail, Error, Addressee> {
  const locale = useLocale();
  return useMutation({
    async mutationFn({ server, email }: Addressee) {
      const { mailDelivery } = await fetchSignInOptions(server);
      await sendSignInEmail(server, email, locale);
      chooseServer(server);
      return { server, email, mailDelivery };
    },
  });
}

export function useCodeSignIn({
  server,
  email,
}: Addressee): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (code: string) => signIn(await redeem(server, { email, code })),
  });
}
