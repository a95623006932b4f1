import { DAILY_AI_LIMITS } from '@/shared/assistant/ai-protocol';

export const PRODUCTS = {
  ad_free: {
    name: 'Ad-free',
    icon: 'flash',
    benefit: 'Unlock any bonus word with one tap. Wordlark never loads an ad.',
  },
  all_bonus: {
    name: 'All bonus words',
    icon: 'lock-open',
    benefit: 'Every rare bonus word joins your flashcards and quizzes at once, with no ads.',
  },
  ai_plus: {
    name: 'AI Plus',
    icon: 'sparkles',
    benefit: `${DAILY_AI_LIMITS.aiPlus} AI questions or quizzes a day instead of ${DAILY_AI_LIMITS.free}.`,
  },
} as const;
