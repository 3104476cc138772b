import { useState } from 'react';

import { AddressStep } from './components/AddressStep';
import { CodeStep } from './components/CodeStep';
import { LinkStep } from './components/LinkStep';
import type { SignInLinkState } from './hooks/useSignInLink';

interface SignInScreenProps {
  link: SignInLinkState;
  /** Why the previous session ended, unless the member signed out. */
  reason: 'expired' | 'revoked' | null;
  previousEmail: string | null;
}

export function SignInScreen({ link, reason, previousEmail }: SignInScreenProps) {
  const [values, setValues] = useState({ email: previousEmail ?? '', employerCode: '' });
  const [isLinkSent, setIsLinkSent] = useState(false);

  if (link.isVerifying || link.error) {
    return (
      <LinkStep
        link={link}
        onRestart={() => {
          link.dismiss();
          setIsLinkSent(false);
        }}
      />
    );
  }
  if (isLinkSent) return <CodeStep email={values.email} onBack={() => setIsLinkSent(false)} />;
  return (
    <AddressStep
      defaultValues={values}
      reason={reason}
      onSent={(sentValues) => {
        setValues(sentValues);
        setIsLinkSent(true);
      }}
    />
  );
}
