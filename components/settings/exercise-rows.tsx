import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { useSetting } from '@/hooks/use-setting';

export function ExerciseRows(): ReactElement {
  const [isCardsOnly, setIsCardsOnly] = useSetting('isCardsOnly');
  const [isSoundEnabled, setIsSoundEnabled] = useSetting('isSoundEnabled');
  return (
    <>
      <SwitchRow
        title="Cards only"
        subtitle="Quick flipping, with no lessons or questions"
        icon="albums-outline"
        isChecked={isCardsOnly}
        onChange={setIsCardsOnly}
      />
      <SwitchRow
        title="Sound while studying"
        subtitle="Says new words, and asks you to spell what you hear"
        icon="volume-high-outline"
        isChecked={isSoundEnabled}
        onChange={setIsSoundEnabled}
      />
    </>
  );
}
