export const MIN_QUESTION_COUNT = 5;
export const MAX_QUESTION_COUNT = 30;
