import { useRef, useState } from 'react';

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
  const { overlay, services } = useRuntime();
  const [pending, setPending] = useState<{ input: Input } | null>(null);
  // Unlike `pending`, the ref also blocks a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  function runAction(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setPending({ input });
    action(input)
      .catch((error: unknown) => {
        services.logger.logError(failureMessage, error);
        overlay.showToast(`${failureMessage} ${describeFailure(error)}`);
      })
      .finally(() => {
        isRunningRef.current = false;
        setPending(null);
      });
  }

  return { runAction, pending };
}
