import { useRef, useState } from 'react';

import { useScreenSound } from '@/hooks/use-screen-sound';
import { useSetting } from '@/hooks/use-setting';
import {
  createRecitation,
  type Recitation,
  type RecitationOptions,
} from '@/services/speech/recitation';
import type { AiQuery } from '@/shared/assistant/ai-query';
import type { Account } from '@/stores/account/account';

interface RecitationControls {
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'sentence_ended';
  /** The sentence for the learner to repeat, while `status` is `sentence_ended`. */
  lastSentence: string;
  options: RecitationOptions;
  togglePlayback: () => void;
  replaySentence: () => void;
  /** Stops the playback and returns to the start. */
  changeOptions: (changes: Partial<RecitationOptions>) => void;
}

export function useRecitation({ services, client }: Account, query: AiQuery): RecitationControls {
  const { playSound, stopSound } = useScreenSound();
  const [voice] = useSetting('voice');
  const [accent] = useSetting('accent');
  const [options, setOptions] = useState({ voice, accent, rate: 1, isSentenceMode: false });
  const [status, setStatus] = useState<RecitationControls['status']>('idle');
  const [lastSentence, setLastSentence] = useState('');
  const recitationRef = useRef<Recitation>(null);

  function resumePlayback(): void {
    const pausedRecitation = status === 'idle' ? null : recitationRef.current;
    const recitation = pausedRecitation ?? createRecitation(services, client, query, options);
    recitationRef.current = recitation;
    setStatus('playing');
    playSound(async (signal) => {
      const outcome = await recitation
        .resumePlayback(signal, setStatus)
        .finally(() => setStatus('idle'));
      if (recitation !== recitationRef.current || outcome === 'finished') return;
      setLastSentence(recitation.getPreviousText());
      setStatus(outcome);
    });
  }

  return {
    status,
    lastSentence,
    options,
    togglePlayback: status === 'loading' || status === 'playing' ? stopSound : resumePlayback,
    replaySentence() {
      recitationRef.current?.rewindChunk();
      resumePlayback();
    },
    changeOptions(changes) {
      stopSound();
      recitationRef.current = null;
      setStatus('idle');
      setOptions({ ...options, ...changes });
    },
  };
}
