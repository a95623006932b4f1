import { throwIfSessionEnded, type AccountContext } from '@/stores/account/account-context';
import { listWordMoves, moveWordData } from '@/stores/my-words/move-word-data';

/** Moves the data that a device stored under a custom word's old ID before it had pulled the new headword. */
export async function moveReplacedWords(context: AccountContext): Promise<void> {
  const { database, learner } = context;
  const loadedWordIds = listWordMoves(learner).flatMap((move) => [move.sourceId, move.targetId]);
  if (loadedWordIds.length === 0) return;
  await learner.reviews.loadLogs(loadedWordIds);
  throwIfSessionEnded(context);
  database.runTransaction(() => {
    // Listed again, because the learner can have restored an old headword during the read.
    for (const move of listWordMoves(learner)) moveWordData(learner, move);
  });
}
