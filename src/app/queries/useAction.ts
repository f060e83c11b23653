import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getUserMessage } from '../../entities/userError';

export type Action = {
  /** Never rejects. Resolves to false if `task` failed, after setting `errorMessage`. */
  runTask: (task: () => unknown) => Promise<boolean>;
  isPending: boolean;
  errorMessage: string | null;
};

const SAVE_FAILED_MESSAGE = 'That could not be saved, and nothing was changed. Try again.';

/** Runs a user's action, then refetches the visible queries. Seat taps use `useSeatTap`, which refetches nothing. */
export const useAction = (failureMessage: string = SAVE_FAILED_MESSAGE): Action => {
  const queryClient = useQueryClient();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: async (task: () => unknown) => {
      await task();
    },
    onSuccess: () => queryClient.invalidateQueries(),
  });

  const runTask = useCallback(
    (task: () => unknown) =>
      mutateAsync(task).then(
        () => true,
        () => false,
      ),
    [mutateAsync],
  );

  return { runTask, isPending, errorMessage: error && getUserMessage(error, failureMessage) };
};
