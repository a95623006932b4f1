import { feedbackRequestSchema, formatReport } from './feedback-protocol';

it('truncates a long report to a valid message, even inside a surrogate pair', () => {
  const message = formatReport('answer', `a${'🐦'.repeat(3000)}`);

  expect(feedbackRequestSchema.safeParse({ message, appVersion: '1' }).error).toBeUndefined();
});
