export const questionFiles = {
  'cat-reading': (): unknown => require('./questions/cat-reading.json'),
  'gmat-reading': (): unknown => require('./questions/gmat-reading.json'),
  'gre-sentence-equivalence': (): unknown => require('./questions/gre-sentence-equivalence.json'),
  'gre-text-completion': (): unknown => require('./questions/gre-text-completion.json'),
  'ielts-collocation': (): unknown => require('./questions/ielts-collocation.json'),
  'ielts-paraphrase': (): unknown => require('./questions/ielts-paraphrase.json'),
  'sat-words-in-context': (): unknown => require('./questions/sat-words-in-context.json'),
  'toefl-complete-the-words': (): unknown => require('./questions/toefl-complete-the-words.json'),
  'toefl-vocabulary': (): unknown => require('./questions/toefl-vocabulary.json'),
};
