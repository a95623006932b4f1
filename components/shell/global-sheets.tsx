import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AiConsentSheet } from '@/components/assistant/ai-consent-sheet';
import { LookUpSheet } from '@/components/dictionary/look-up-sheet';
import { AiLimitSheet } from '@/components/upgrades/ai-limit-sheet';
import { useAccount, useRuntime } from '@/hooks/use-runtime';

export function GlobalSheets(): ReactElement | null {
  const { overlay } = useRuntime();
  const account = useAccount();
  const sheet = useStore(overlay, (state) => state.globalSheet);
  const onClose = overlay.closeGlobalSheet;

  switch (sheet?.type) {
    case 'ai_consent':
      return (
        account && <AiConsentSheet account={account} onAgree={sheet.onAgree} onClose={onClose} />
      );
    case 'ai_limit':
      return (
        account && (
          <AiLimitSheet account={account} onLimitRaised={sheet.onLimitRaised} onClose={onClose} />
        )
      );
    case 'look_up':
      return <LookUpSheet term={sheet.term} sentence={sheet.sentence} onClose={onClose} />;
    case undefined:
      return null;
  }
}
