import { truncateText } from '@/shared/text/text-schema';

import { MAX_PROMPT_LENGTH } from './ai-protocol';

/** Appends `prompt` to the typed part of `draft`, replacing any unedited text of `suggestions`. */
export function insertSuggestedPrompt(
  draft: string,
  prompt: string,
  suggestions: readonly { text: string }[],
): string {
  const typedText = suggestions.reduce((rest, { text }) => rest.replace(text, ''), draft).trim();
  return typedText === '' ? prompt : truncateText(`${typedText}\n\n${prompt}`, MAX_PROMPT_LENGTH);
}
