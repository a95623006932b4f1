import { createTestDevice } from '@/e2e/support/test-device';
import type { ProgressFields } from '@/shared/progress/word-progress';
import { loadAppRuntime } from '@/stores/app-runtime';
import type { LearnerStores } from '@/stores/learner-stores';

let learner: LearnerStores;

const getProgress = (): ProgressFields => learner.progress.getState().getProgress('abate');

beforeEach(async () => {
  jest.useFakeTimers();
  ({ learner } = (await loadAppRuntime(createTestDevice())).session.getState());
});

it.each(['flashcards', 'plan', 'quiz'] as const)(
  'clears the mastered mark on a miss in %s',
  (source) => {
    learner.progress.changeProgress('abate', { mastered: true });

    learner.recordReview('abate', false, source);

    expect(getProgress().mastered).toBe(false);
  },
);

describe.each(['flashcards', 'plan'] as const)('undoing a miss in %s', (source) => {
  const recordMiss = (): (() => void) => learner.recordReview('abate', false, source);

  it('keeps a later mastered mark', () => {
    const undoMiss = recordMiss();
    learner.progress.changeProgress('abate', { mastered: true });

    undoMiss();

    expect(getProgress().mastered).toBe(true);
  });

  it('keeps seenAt after a later visit', () => {
    const undoMiss = recordMiss();
    learner.progress.markSeen('abate');

    undoMiss();

    expect(getProgress().seenAt).not.toBeNull();
  });

  it('keeps seenAt after a later review', () => {
    const undoMiss = recordMiss();
    learner.recordReview('abate', true, 'quiz');

    undoMiss();

    expect(getProgress().seenAt).not.toBeNull();
  });

  it('restores the marks once a later miss is undone too', () => {
    learner.progress.changeProgress('abate', { mastered: true });
    const undoFirstMiss = recordMiss();
    const undoSecondMiss = recordMiss();

    undoSecondMiss();
    undoFirstMiss();

    expect(getProgress()).toMatchObject({ mastered: true, seenAt: null });
  });
});
