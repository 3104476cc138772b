import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { parseSignInToken } from '@/lib/links/sign-in-link';
import { useDevice } from '@/stores/device';
import { useSession, useSessionService } from '@/stores/session';

export interface SignInLinkState {
  token: string | undefined;
  isVerifying: boolean;
  error: Error | null;
  retry: () => void;
  dismiss: () => void;
}

/** Signs in with each mailed link that opens the app. Mount it once: the launch URL never changes. */
export function useSignInLink(): SignInLinkState {
  const { links } = useDevice();
  const sessionService = useSessionService();
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (token: string) => sessionService.signInWithToken(token),
  });

  useEffect(() => {
    function handleUrl(url: string | null) {
      const token = url && parseSignInToken(url);
      if (token) mutate(token);
    }
    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, mutate]);

  // A link's error would otherwise reappear after a sign-in by another way and a sign-out.
  const { status } = useSession();
  useEffect(() => {
    if (status === 'signed-in' || status === 'switching') reset();
  }, [status, reset]);

  return {
    token: variables,
    isVerifying: isPending,
    error,
    retry: () => variables && mutate(variables),
    dismiss: reset,
  };
}
