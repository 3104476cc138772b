import { useState } from 'react';

import { useHideToastOnMount } from '@/components/feedback/useToasts';
import { hasErrorCode } from '@/services/api/errors';
import type { SignInProof } from '@/services/session/session.service';

import { AddressStep } from './components/AddressStep';
import { ApprovalStep } from './components/ApprovalStep';
import { CodeStep } from './components/CodeStep';
import { LinkStep } from './components/LinkStep';
import { LostMailboxStep } from './components/LostMailboxStep';
import { SecondFactorStep } from './components/SecondFactorStep';
import { usePendingApproval } from './hooks/usePendingApproval';
import type { SignInLinkState } from './hooks/useSignInLink';

type Step =
  | { name: 'address' | 'code' }
  | { name: 'second-factor'; proof: SignInProof }
  | { name: 'lost-mailbox'; oldEmail: string };

interface SignInScreenProps {
  link: SignInLinkState;
  /** Why the previous session ended, unless the member signed out. */
  reason: 'expired' | 'revoked' | null;
  previousEmail: string | null;
}

export function SignInScreen({ link, reason, previousEmail }: SignInScreenProps) {
  const [values, setValues] = useState({ email: previousEmail ?? '', employerCode: '' });
  const [step, setStep] = useState<Step>({ name: 'address' });
  const { approval, setApproval, discardApproval } = usePendingApproval();
  // A toast of the ended session would cover the main button.
  useHideToastOnMount();

  function restartSignIn() {
    link.dismiss();
    setStep({ name: 'address' });
  }

  function renderSecondFactorStep(proof: SignInProof) {
    return (
      <SecondFactorStep
        proof={proof}
        onApprovalRequested={(request) => {
          setApproval(request);
          restartSignIn();
        }}
        onRestart={restartSignIn}
      />
    );
  }

  // A link can arrive during any step, and replaces it.
  if (link.token && hasErrorCode(link.error, 'approval_required')) {
    return renderSecondFactorStep({ token: link.token });
  }
  if (link.isVerifying || link.error) return <LinkStep link={link} onRestart={restartSignIn} />;
  if (approval) return <ApprovalStep request={approval} onRestart={discardApproval} />;

  switch (step.name) {
    case 'second-factor':
      return renderSecondFactorStep(step.proof);
    case 'lost-mailbox':
      return <LostMailboxStep oldEmail={step.oldEmail} onBack={restartSignIn} />;
    case 'code':
      return (
        <CodeStep
          email={values.email}
          onSecondFactorRequired={(proof) => setStep({ name: 'second-factor', proof })}
          onBack={restartSignIn}
        />
      );
    case 'address':
      return (
        <AddressStep
          defaultValues={values}
          reason={reason}
          onSent={(sentValues) => {
            setValues(sentValues);
            setStep({ name: 'code' });
          }}
          onLostMailbox={(oldEmail) => setStep({ name: 'lost-mailbox', oldEmail })}
        />
      );
  }
}
