import { gradeAnswer } from './grade-answer';
import type { Question, QuestionPart } from './question';

function createQuestion(...parts: QuestionPart[]): Question {
  return {
    id: 'id',
    format: 'blank',
    text: '',
    wordIds: ['abate', 'zeal'],
    parts,
    explanation: '',
  };
}

describe('a choice of two', () => {
  const question = createQuestion({ options: ['a', 'b', 'c'], correctAnswers: ['a', 'b'] });

  it.each([
    [['b', 'a'], 1],
    [['a', 'c'], 0],
    [['a'], 0],
    [['a', 'b', 'c'], 0],
    [[], 0],
  ])('gives %j a credit of %d', (chosenOptions, expectedCredit) => {
    expect(gradeAnswer(question, [chosenOptions]).credit).toBe(expectedCredit);
  });
});

describe('two blanks of which one is correct', () => {
  const question = createQuestion(
    { options: ['abate', 'rise'], correctAnswers: ['abate'], wordIds: ['abate'] },
    { options: ['zeal', 'apathy'], correctAnswers: ['zeal'], wordIds: ['zeal'] },
  );
  const grade = gradeAnswer(question, [['abate'], ['apathy']]);

  it('earn no credit', () => {
    expect(grade.credit).toBe(0);
  });

  it("count as a miss only for the other blank's word", () => {
    expect(grade.wordResults).toEqual([
      { wordId: 'abate', isCorrect: true },
      { wordId: 'zeal', isCorrect: false },
    ]);
  });
});

describe('typed parts', () => {
  it.each([
    [' Candor ', true],
    ['candour', true],
    ['cander', false],
    ['', false],
  ])('grade %j as %s', (text, isCorrect) => {
    const question = createQuestion({ correctAnswers: ['candor', 'candour'] });

    expect(gradeAnswer(question, [[text]]).isCorrect).toBe(isCorrect);
  });

  it('are scored by gap', () => {
    const question = createQuestion({ correctAnswers: ['rry'] }, { correctAnswers: ['nd'] });

    expect(gradeAnswer(question, [['rry']]).credit).toBe(0.5);
  });
});

describe('a typed phrase', () => {
  const isAccepted = (headword: string, typedText: string): boolean =>
    gradeAnswer(createQuestion({ correctAnswers: [headword] }), [[typedText]]).isCorrect;

  it.each([
    ['take sth into account', 'take something into account'],
    ['take sth into account', 'take into account'],
    ['take something into account', 'take sth. into account'],
    ['accuse sb. of sth.', 'accuse somebody of something'],
    ['accuse sb. of sth.', 'accuse someone of sth'],
    ['not only... but also', 'not only but also'],
    ['not only…but also', 'not only, but also'],
    ['play a (key) role in', 'play a key role in'],
    ['play a (key) role in', 'play a role in'],
    ['play a (key) role in', 'play a (key) role in'],
    ['depend on/upon sb/sth', 'depend upon something'],
    ['make up one’s mind', 'make up your mind'],
    ['How come?', 'how come'],
    ['toward(s)', 'towards'],
    ['...', '...'],
  ])('accepts %j typed as %j', (headword, typedText) => {
    expect(isAccepted(headword, typedText)).toBe(true);
  });

  it.each([
    ['accuse sb. of sth.', 'accuse something of somebody'],
    ['play a (key) role in', 'play a key role'],
    ['something else', 'else'],
    ['km/h', 'km'],
    ['C++', 'C'],
    ['?', ''],
    ['(sic)', ''],
  ])('rejects %j typed as %j', (headword, typedText) => {
    expect(isAccepted(headword, typedText)).toBe(false);
  });
});
