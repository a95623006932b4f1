import { findQuizExam } from './quiz-exam';

describe('findQuizExam', () => {
  it('returns selectedExam if it has every word', () => {
    expect(findQuizExam([{ exams: ['GRE', 'SAT'] }], 'SAT')).toBe('SAT');
  });

  it("returns the words' common exam if selectedExam lacks one of them", () => {
    expect(findQuizExam([{ exams: ['IELTS', 'SAT'] }, { exams: ['IELTS'] }], 'SAT')).toBe('IELTS');
  });

  it('returns null if no exam has every word', () => {
    expect(findQuizExam([{ exams: ['SAT'] }, { exams: ['IELTS'] }], 'SAT')).toBeNull();
  });

  it('returns null for All exams', () => {
    expect(findQuizExam([{ exams: ['SAT'] }], null)).toBeNull();
  });
});
