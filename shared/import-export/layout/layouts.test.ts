import { previewFile, previewText } from '@/e2e/support/import-files';

import { summarizePreview, type ImportSummary } from '../summarize-preview';

async function summarizeText(text: string): Promise<ImportSummary> {
  return summarizePreview(await previewText(text));
}

it.each([
  ['plain lines', 'abate\ncandor\nnaive\nblorft'],
  ['case, accents and British spelling', ' ABATE \r\n\r\nCandour\r\nnaïve\r\nblorft\r\nabate\r\n'],
  ['mixed numbering', '1. abate\n2) candor\n(3) naive\n4 blorft'],
  ['bullets and parts of speech', '- abate (v)\n- candor n.\n• naive, adj\n* blorft [noun]'],
  ['mixed separators', 'to abate - lessen, subside\ncandor: honesty\nnaive – simple\nblorft = ?'],
  ['uneven lines of words', 'abate, candor, naive\nblorft'],
  ['Quizlet cards separated by semicolons', 'abate\tx;candor\ty;naive\tz;blorft\tz'],
  ['two columns of words', 'Word,Meaning,Word,Meaning\nabate,x,candor,y\nnaive,z,blorft,z'],
  ['columns of groups', 'Group 1,Group 2\nabate,candor\nnaive,blorft'],
  [
    'synonyms after a dash',
    'abate - subside, wane\ncandor - veracity, probity, rectitude\nnaive - credulous\nblorft',
  ],
  [
    'synonyms after a comma',
    'abate,subside, wane\ncandor,veracity, probity, rectitude\nnaive,credulous, callow\nblorft',
  ],
  [
    'Anki metadata, HTML and a cloze',
    '#tags column:2\n<div>abate</div><div>verb</div>\tvocab\nHer {{c1::candor}} won\tgre\nnaive\t\nblorft\t',
  ],
  ['one line', 'abate, candor, naive, blorft'],
  ['one line of semicolons', 'abate; candor; naive; blorft'],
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
])('finds the terms in %s', async (_description, text) => {
  expect(await summarizeText(text)).toMatchObject({
    matchedWordIds: ['abate', 'candor', 'naive'],
    unmatchedTerms: ['blorft'],
  });
});

it.each([
  [
    'a title above a line of commas',
    'Chapter 3 vocabulary\nabate, candor, laconic, zeal, anomalies, mitigating',
    'abate candor laconic zeal anomaly mitigate',
  ],
  [
    'two numbered columns',
    '1. abate\t4. candor\n2. laconic\t5. venal\n3. zeal\t6. prolix',
    'abate candor laconic venal zeal prolix',
  ],
  ['numbers on one line', '1. abate 2. candor 3. laconic 4. zeal', 'abate candor laconic zeal'],
  ['round bullets', '● abate\n● candor\n● laconic\n● zeal', 'abate candor laconic zeal'],
  ['letters as numbering', 'a. abate\nb. candor\nc. laconic\nd. zeal', 'abate candor laconic zeal'],
  [
    'starred words',
    'abate*   /uh-bayt/ v. to grow weaker\ncandor   /kan-der/ n. open honesty\nlaconic* /luh-kon-ik/ a. using few words\nzeal*    /zeel/ n. eager energy',
    'abate candor laconic zeal',
  ],
  [
    'inflected forms',
    'abated\nalluding\nanomalies\ncriteria\nzeal',
    'abate allude anomaly criterion zeal',
  ],
  [
    'a stem column beside the word',
    'Stem,Word,Sentence\nabate,abated,The wind abated at dusk.\nallude,alluding,She kept alluding to the letter.',
    'abate allude',
  ],
  [
    'a translation with no space',
    '1. abate减弱\n2. candor坦率\n3. laconic简洁的\n4. zeal 热情',
    'abate candor laconic zeal',
  ],
  [
    'one unclosed quote',
    'definition,word\n"weaken, fade",abate\n"honesty, openness",candor\n"brief, terse",laconic\n"a made-up word,blorft',
    'abate candor laconic',
  ],
  [
    'a version 1.0 export with tabs in a note',
    '\ufeff"word","part of speech","definition","favorite","bookmarked","mastered","seen","note"\r\n"abate","verb","to weaken","yes","no","no","no","root\tmeaning\nab\taway\nbat\tbeat"',
    'abate',
  ],
  [
    'tabs, although commas would reveal more words',
    'blorft\tsubside, wane\ncandor\tveracity, probity',
    'candor',
  ],
])('matches the words in %s', async (_description, text, expectedWordIds) => {
  expect((await summarizeText(text)).matchedWordIds).toEqual(expectedWordIds.split(' '));
});

it.each([
  [
    'one line that holds a header word',
    'abate, candor, front, laconic, zeal',
    ['abate', 'candor', 'laconic', 'zeal'],
    ['front'],
  ],
  [
    'phrases that start with a headword',
    "can't stand the heat\tdislike pressure\ndog days\tthe hottest weeks\ngrasp at straws\ttry anything",
    [],
    ["can't stand the heat", 'dog days', 'grasp at straws'],
  ],
  [
    'phrases above the first headword',
    'Spill the beans\nBark up the wrong tree\nabate',
    ['abate'],
    ['Spill the beans', 'Bark up the wrong tree'],
  ],
  ['an unknown first word', 'Blorft\nabate', ['abate'], ['Blorft']],
  [
    'phrases with punctuation or a number',
    'easy come, easy go\tx\ntake (it) easy\ty\n24 hours\tz\nphrasal verb\tw',
    [],
    ['easy come, easy go', 'take (it) easy', '24 hours', 'phrasal verb'],
  ],
])('keeps every term of %s whole', async (_description, text, matchedWordIds, unmatchedTerms) => {
  expect(await summarizeText(text)).toMatchObject({ matchedWordIds, unmatchedTerms });
});

it.each([
  [
    'a CSV file',
    'Word,Meaning\r\nabate,"to ease, lessen"\r\nzeal,great energy\r\ndog days,hot weeks\r\n',
  ],
  ['unquoted commas', 'abate,to ease, lessen\nzeal,great energy\ndog days,hot weeks'],
  [
    'titles, blank rows and padding',
    'Week 4;;\nTeacher:;Ms Lee;\n;;\n;WORD ; Definition\n; abate ;to ease, lessen\n\n;zeal;great energy\n;dog days;hot weeks',
  ],
  [
    'a repeated header',
    'Term\tGloss\nabate\tto ease, lessen\nTerm\tGloss\nzeal\tgreat energy\ndog days\thot weeks',
  ],
  [
    'meanings before words',
    'Front|Back\nto ease, lessen|abate\ngreat energy|zeal\nhot weeks|dog days',
  ],
  [
    'other columns in between',
    '1\tabate\tv.\t/əˈbeɪt/\tto ease, lessen\n2\tzeal\tn.\t/ziːl/\tgreat energy\n3\tdog days\tn.\t\thot weeks',
  ],
  [
    'a Markdown table',
    '| Word | Meaning |\n|---|---|\n| **abate** | to ease, lessen |\n| zeal | great energy |\n| dog days | hot weeks |',
  ],
  ['a custom separator', 'abate@@to ease, lessen\nzeal@@great energy\ndog days@@hot weeks'],
  ['a hyphen as the separator', 'abate-to ease, lessen\nzeal-great energy\ndog days-hot weeks'],
  ['custom separators on one line', 'abate~to ease, lessen##zeal~great energy##dog days~hot weeks'],
  [
    'parts of speech as separators',
    'abate v. to ease, lessen\nzeal (n) great energy\ndog days (noun): hot weeks',
  ],
  ['aligned columns', 'abate     to ease, lessen\nzeal      great energy\ndog days  hot weeks'],
  ['alternate lines', 'abate\nto ease, lessen\n\nzeal\ngreat energy\n\ndog days\nhot weeks'],
])('keeps the meanings of %s', async (_description, text) => {
  expect((await summarizeText(text)).entries).toEqual([
    { term: 'abate', wordId: 'abate', meaning: 'to ease, lessen' },
    { term: 'zeal', wordId: 'zeal', meaning: 'great energy' },
    { term: 'dog days', meaning: 'hot weeks' },
  ]);
});

it.each(['Inglés;Español', '英语;汉语'])('skips the header %s', async (header) => {
  const { entries } = await summarizeText(`${header}\nabate;amainar\nzeal;celo`);

  expect(entries.map(({ term }) => term)).toEqual(['abate', 'zeal']);
});

it('finds no entry in a header without rows', async () => {
  expect((await summarizeText('Word,Meaning,Example\n')).entries).toEqual([]);
});

it('reads one line that holds two header words as entries', async () => {
  expect((await summarizeText('abate, term, candor, context, zeal')).entries).toHaveLength(5);
});

it('reads UTF-16 with a byte order mark', async () => {
  const bytes = Buffer.from('\ufeffWord\tMeaning\r\nabate\t减弱\r\nzeal\t热情', 'utf16le');

  expect(summarizePreview(await previewFile(bytes)).entries).toEqual([
    { term: 'abate', wordId: 'abate', meaning: '减弱' },
    { term: 'zeal', wordId: 'zeal', meaning: '热情' },
  ]);
});

it.each(['Semicolon', ';'])("follows Anki's header line #separator:%s", async (separator) => {
  const { entries } = await summarizeText(
    `#separator:${separator}\nabate;ease\toff\nzeal;great\tenergy`,
  );

  expect(entries.map(({ term }) => term)).toEqual(['abate', 'zeal']);
});
