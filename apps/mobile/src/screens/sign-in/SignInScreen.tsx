import { useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import type { SentMail } from '../../hooks/useEmailSignIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const expired = useSession();
  const [mail, setMail] = useState<SentMail | null>(null);
  const [email, setEmail] = useState(expired?.me.user.email ?? '');

  if (!mail) return <EmailStep email={email} hasExpired={expired !== null} onSent={setMail} />;
  return (
    <CodeStep
      mail={mail}
      onStartOver={() => {
        setEmail(mail.email);
        setMail(null);
      }}
    />
  );
}
