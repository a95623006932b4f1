export const CLEAR_HISTORY_TEXT = {
  title: 'Clear history?',
  message: 'Every question, answer and recording will be deleted for good, on all your devices.',
  confirmLabel: 'Clear for good',
};
