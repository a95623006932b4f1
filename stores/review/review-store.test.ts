import {
  answerWord,
  listStoredReviews,
  readReviewState,
  runAfterLaunch,
} from '@/e2e/support/study-data';
import { createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import { replayReviews } from '@/shared/review/scheduler';

let device: TestDevice;

// The word has a review from an earlier launch, which the next launch does not read.
beforeEach(async () => {
  jest.useFakeTimers();
  device = await createGuestDevice();
  await answerWord(device, 'abate', 'miss');
});

describe('undoReview', () => {
  it('restores the previous state', async () => {
    const expectedState = await readReviewState(device, 'abate');

    await runAfterLaunch(device, ({ reviews }) => reviews.addReview('abate', 'miss').undoReview());

    expect(await readReviewState(device, 'abate')).toEqual(expectedState);
  });

  it("makes a word new again if it undoes the word's only review", async () => {
    await runAfterLaunch(device, ({ reviews }) => reviews.addReview('candor', 'miss').undoReview());

    expect(await readReviewState(device, 'candor')).toBeNull();
  });

  it('at once gives the state of the remaining reviews if the word has a later one', async () => {
    const state = await runAfterLaunch(device, ({ reviews, progress }) => {
      const { undoReview } = reviews.addReview('abate', 'miss');
      reviews.addReview('abate', 'recall');
      undoReview();
      return progress.getState().getReviewState('abate');
    });

    const remainingReviews = (await listStoredReviews(device)).filter(({ isUndone }) => !isUndone);
    expect(remainingReviews).toMatchObject([{ rating: 'miss' }, { rating: 'recall' }]);
    expect(state).toEqual({ ...replayReviews(null, remainingReviews), wordId: 'abate' });
  });

  it('does not restore a state that a reset has deleted', async () => {
    await runAfterLaunch(device, ({ reviews, progress }) => {
      const { undoReview } = reviews.addReview('abate', 'recall');
      progress.resetField('review');
      undoReview();
    });

    expect(await readReviewState(device, 'abate')).toBeNull();
  });
});
