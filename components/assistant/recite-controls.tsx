import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useRecitation } from '@/hooks/assistant/use-recitation';
import type { AiQuery } from '@/shared/assistant/ai-query';
import type { Account } from '@/stores/account/account';

import { getVoiceLabel } from './assistant-text';
import { ReciteOptionsSheet } from './recite-options-sheet';

const PLAYBACK_BUTTONS = {
  idle: { label: 'Recite', icon: 'play' },
  loading: { label: 'Loading…', icon: 'pause' },
  playing: { label: 'Pause', icon: 'pause' },
  paused: { label: 'Resume', icon: 'play' },
  sentence_ended: { label: 'Continue', icon: 'play-forward' },
} as const;

interface ReciteControlsProps {
  account: Account;
  query: AiQuery;
}

export function ReciteControls({ account, query }: ReciteControlsProps): ReactElement {
  const recitation = useRecitation(account, query);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const voiceLabel = getVoiceLabel(recitation.options.voice);

  return (
    <>
      {recitation.status === 'sentence_ended' && (
        <Card backgroundColor="$tint" padding="$md">
          <Text variant="overline">Your turn: say it aloud</Text>
          <Text variant="heading">{recitation.lastSentence}</Text>
          <Button
            label="Hear it again"
            size="small"
            tone="neutral"
            onPress={recitation.replaySentence}
          />
        </Card>
      )}
      <Row flexWrap="wrap">
        <Button
          {...PLAYBACK_BUTTONS[recitation.status]}
          size="small"
          onPress={recitation.togglePlayback}
        />
        <Chip
          label={voiceLabel}
          accessibleName={`${voiceLabel}, recite options`}
          icon="chevron-down"
          onPress={() => setAreOptionsOpen(true)}
        />
      </Row>
      {areOptionsOpen && (
        <ReciteOptionsSheet
          options={recitation.options}
          onChange={recitation.changeOptions}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </>
  );
}
