import { haveCommonItem, listKeywordStems, type WordProfile } from './word-profile';

type Polarity = 'positive' | 'negative' | 'neutral' | 'unknown';

/** Any other meaning group, such as "wisdom-and-folly", has words of both polarities. */
const POSITIVE_GROUP_IDS = ['praise', 'honesty', 'calming', 'joy-and-enthusiasm'];
const NEGATIVE_GROUP_IDS = [
  'criticism',
  'scorn-and-mockery',
  'deceit',
  'anger',
  'hostility',
  'sadness-and-regret',
  'dull-and-unoriginal',
];

const POSITIVE_STEMS = listKeywordStems(
  'admire attractive beautiful brave charming cheerful clever elegant excellent friendly good ' +
    'graceful happy honest knowledge pleasant praise skill success talent wise',
);
const NEGATIVE_STEMS = listKeywordStems(
  'angry annoy awkward bad badly cruel damage danger dirty disgust dishonest evil fail false fear ' +
    'foolish harm harsh hurt immoral lack offensive pain poor rude shame silly stupid too trouble ' +
    'ugly unfair unkind unpleasant violent weak wicked worse wrong',
);

/** An estimate from meaning groups and keywords. The catalog does not record polarity. */
function estimatePolarity({ stems, topics }: WordProfile): Polarity {
  const groupIds = topics.filter(({ kind }) => kind === 'meaning').map(({ id }) => id);
  const isPositive =
    haveCommonItem(groupIds, POSITIVE_GROUP_IDS) || haveCommonItem(stems, POSITIVE_STEMS);
  const isNegative =
    haveCommonItem(groupIds, NEGATIVE_GROUP_IDS) || haveCommonItem(stems, NEGATIVE_STEMS);
  if (isPositive !== isNegative) return isPositive ? 'positive' : 'negative';
  return isPositive || groupIds.length > 0 ? 'unknown' : 'neutral';
}

/** False only if `distractor` is neutral, or has the opposite polarity to `answer`. */
export function mayHaveSamePolarity(answer: WordProfile, distractor: WordProfile): boolean {
  const polarity = estimatePolarity(distractor);
  if (polarity === 'neutral') return false;
  const polarities = [polarity, estimatePolarity(answer)];
  return !(polarities.includes('positive') && polarities.includes('negative'));
}
