import { bundledCatalog } from '@/shared/catalog/bundled-catalog';

import { matchWordList } from './match-word-list';

const EXPECTED_MATCH = { matchedWordIds: ['abate', 'candor', 'naive'], unmatchedTerms: ['blorft'] };

it.each([
  ['plain lines', 'abate\ncandor\nnaive\nblorft'],
  ['case, accents and British spelling', ' ABATE \r\n\r\nCandour\r\nnaïve\r\nBlorft\r\nabate\r\n'],
  ['a title and numbering', 'GRE week 1\n\n1. abate\n2) candor\n(3) naive\n4 blorft'],
  ['bullets and parts of speech', '- abate (v)\n- candor n.\n• naive, adj\n* blorft [noun]'],
  [
    'definitions on the line',
    'to abate - lessen, subside\ncandor: honesty\nnaive – simple\nblorft = ?',
  ],
  ['uneven lines of words', 'abate, candor, naive\nblorft'],
  ['Quizlet cards separated by semicolons', 'abate\tx;candor\ty;naive\tz;blorft\tz'],
  ['two columns of words', 'Word,Meaning,Word,Meaning\nabate,x,candor,y\nnaive,z,blorft,z'],
  ['definitions after a space', 'Abate to lessen\nCandor honesty\nNaive simple\nBlorft'],
  [
    'synonyms after a dash',
    'abate - subside, wane\ncandor - veracity, probity, rectitude\nnaive - credulous\nblorft',
  ],
  [
    'Anki metadata, HTML and a cloze',
    '#tags column:2\n<div>abate</div><div>verb</div>\tvocab\nHer {{c1::candor}} won\tgre\nnaive\t\nblorft\t',
  ],
  ['one line', 'abate, candor, naive, blorft'],
  [
    'a title and a header',
    'Vocabulary,\nWord,Meaning\nabate,lessen\ncandor,honesty\nnaive,simple\nblorft,x',
  ],
  [
    'commas, quotes and line breaks in a definition',
    'abate,"to ease, ""lessen""\nlaconic"\ncandor,x\nnaive,y\nblorft,z',
  ],
  ['semicolons', 'sep=;\nabate;to ease, lessen\ncandor;x\nnaive;y\nblorft;z'],
  [
    'the headword in the third column',
    '1,to ease,abate\n2,being open,candor\n3,too trusting,naive\n4,x,blorft',
  ],
  ['a column of synonyms', 'abate\tsubside\ncandor\tveracity\nnaive\tcredulous\nblorft\tlaconic'],
  [
    'an Anki export',
    '#separator:tab\n#html:true\nBasic\t<b>abate</b>&nbsp;\tx\nBasic\tcandor<br>noun\ty\nBasic\tnaive[sound:a.mp3]\tz\nBasic\tblorft\tz',
  ],
  ['a Quizlet export with a stray quote', 'abate\t"ease" off\ncandor\t"open\nnaive\ty\nblorft\tz'],
])('reads %s', (_description, text) => {
  expect(matchWordList(bundledCatalog, text)).toEqual(EXPECTED_MATCH);
});

it('reports an unknown first word, and does not classify it as a title', () => {
  expect(matchWordList(bundledCatalog, 'Blorft\nabate').unmatchedTerms).toEqual(['blorft']);
});

it('matches nothing in an empty list', () => {
  expect(matchWordList(bundledCatalog, '\n')).toEqual({ matchedWordIds: [], unmatchedTerms: [] });
});

it('splits at tabs even if commas would reveal more catalog words', () => {
  const text = 'blorft\tsubside, wane\ncandor\tveracity, probity';

  expect(matchWordList(bundledCatalog, text).matchedWordIds).toEqual(['candor']);
});
