import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use-runtime';
import { useScreenSound } from '@/hooks/use-screen-sound';
import { useSetting } from '@/hooks/use-setting';
import { createDeviceSpeaker } from '@/services/speech/device-speaker';
import { expandPhrase } from '@/shared/catalog/phrase-notation';

const SPEECH_RATES = { normal: 0.9, slow: 0.5 };
type Speed = keyof typeof SPEECH_RATES;

/** Returns a function that speaks `text`. With `playsOnMount`, it is also spoken at once. */
export function useDictation(text: string, playsOnMount: boolean): (speed: Speed) => void {
  const { speech } = useServices();
  const { playSound } = useScreenSound();
  const [accent] = useSetting('accent');

  function speakText(speed: Speed): void {
    const rate = SPEECH_RATES[speed];
    playSound(async (signal) => {
      const speaker = await createDeviceSpeaker(speech, { voice: 1, accent, rate });
      await speaker.speakText(expandPhrase(text), signal);
    });
  }

  const handleMount = useEffectEvent(() => {
    if (playsOnMount) speakText('normal');
  });
  useEffect(() => handleMount(), []);

  return speakText;
}
