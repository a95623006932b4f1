import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';

import { describeFailure } from './failure-messages';
import { useRuntime } from './use-runtime';

interface AsyncAction<Input> {
  /** Does nothing while an earlier call is in progress. */
  runAction: (input: Input) => void;
  /** The call in progress. */
  pending: { input: Input } | null;
}

/** Runs `action` for a button. If it rejects, a toast shows `failureMessage` and the cause. */
export function useAsyncAction<Input = void>(
  failureMessage: string,
  action: (input: Input) => Promise<void>,
): AsyncAction<Input> {
  const { mutationClient, overlay, services } = useRuntime();
  const mutationKey = [useId()];
  const mutation = useMutation(
    {
      mutationKey,
      mutationFn: (input: Input) => action(input),
      onError(error) {
        services.logger.logError(failureMessage, error);
        overlay.showToast(`${failureMessage} ${describeFailure(error)}`);
      },
    },
    mutationClient,
  );

  return {
    runAction(input) {
      // Unlike `isPending`, this also blocks a second tap that arrives before the next render.
      if (mutationClient.isMutating({ mutationKey }) === 0) mutation.mutate(input);
    },
    pending: mutation.isPending ? { input: mutation.variables } : null,
  };
}
