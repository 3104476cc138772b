import { MailCodeStep } from '@/components/account/MailCodeStep';
import { hasErrorCode } from '@/services/api/errors';
import type { SignInProof } from '@/services/session/session.service';
import { useSessionService } from '@/stores/session';

interface CodeStepProps {
  email: string;
  onSecondFactorRequired: (proof: SignInProof) => void;
  onBack: () => void;
}

export function CodeStep({ email, onSecondFactorRequired, onBack }: CodeStepProps) {
  const sessionService = useSessionService();

  async function submitCode(code: string) {
    try {
      await sessionService.signInWithCode(email, code);
    } catch (error) {
      if (!hasErrorCode(error, 'approval_required')) throw error;
      onSecondFactorRequired({ email, code });
    }
  }

  return (
    <MailCodeStep
      title="Sign in"
      message={`We sent a link to ${email}. Open it on this phone within 15 minutes.`}
      prompt="Reading it somewhere else?"
      submitLabel="Sign in"
      submitCode={submitCode}
      resendMail={() => sessionService.requestLink(email)}
      onBack={onBack}
    />
  );
}
