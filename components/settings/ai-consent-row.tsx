import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { useAccount, useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-setting';

export function AiConsentRow(): ReactElement | null {
  const { overlay } = useRuntime();
  const account = useAccount();
  const [hasAiConsent, setHasAiConsent] = useSetting('hasAiConsent');

  /** Only the sheet gives consent, because it names the recipients. */
  function changeConsent(isChecked: boolean): void {
    if (isChecked) overlay.openGlobalSheet({ type: 'ai_consent' });
    else setHasAiConsent(false);
  }

  if (!account) return null;
  return (
    <SwitchRow
      title="Share with AI services"
      subtitle="Needed for Ask AI, AI quizzes and Recite"
      isChecked={hasAiConsent}
      onChange={changeConsent}
    />
  );
}
