import { z } from 'zod';

export const PROVIDERS = ['A', 'B'] as const;
export const providerSchema = z.enum(PROVIDERS);
export type Provider = z.infer<typeof providerSchema>;

export const ASSISTANT_NAMES: Record<Provider, string> = { A: 'Wren', B: 'Sage' };

export const VOICES = [1, 2, 3] as const;
export const voiceSchema = z.literal(VOICES);
export type Voice = z.infer<typeof voiceSchema>;
