import { useMutation, useQueryClient } from '@tanstack/react-query';

import { CONSOLE_KEY } from '../console-cache';

/** Reloads the counts and the visible list together. */
export function useConsoleRefresh() {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => queryClient.refetchQueries({ queryKey: CONSOLE_KEY, type: 'active' }),
  });
  return { refreshConsole: () => mutate(), isRefreshing: isPending };
}
