export const MIN_QUESTION_COUNT = 5;
export const MAX_QUESTION_COUNT = 30;
export const MIN_SOURCE_WORD_COUNT = 4;
