export const ASSISTANTS_HINT = 'Wren is short and direct. Sage adds roots and examples.';

export function getVoiceLabel(voice: number): string {
  return `Voice ${voice}`;
}
