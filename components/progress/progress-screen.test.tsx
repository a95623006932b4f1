import { screen } from '@testing-library/react-native';

import { pressControl } from '@/e2e/support/interactions';
import { renderApp } from '@/e2e/support/render-app';
import { accessStoredData, createGuestDevice, type TestDevice } from '@/e2e/support/test-device';
import { findTestWord, getGreWord } from '@/e2e/support/test-words';

const RECALLED_WORD = findTestWord(
  ({ exams }) => exams.includes('GRE') && !exams.includes('IELTS'),
);
const MISSED_WORD = getGreWord(1);

describe('after one correct answer at 23:50 and one miss at 00:10', () => {
  let device: TestDevice;

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 50) });
    device = await createGuestDevice();
    await accessStoredData(device, ({ recordReview, settings, studyDays }) => {
      settings.changeSettings({ examDate: '2027-02-17' });
      recordReview(RECALLED_WORD.id, true, 'quiz');
      studyDays.addQuestionResult('typing', 1);
      jest.advanceTimersByTime(20 * 60_000);
      recordReview(MISSED_WORD.id, false, 'quiz');
      studyDays.addQuestionResult('typing', 0);
    });
  });

  describe('Progress', () => {
    beforeEach(() => renderApp(device, '/progress'));

    it('counts two study days', () => {
      expect(screen.getByLabelText('Day streak: 2')).toBeOnTheScreen();
      expect(screen.getAllByLabelText(/^January [78], studied$/)).toHaveLength(2);
    });

    it('counts one of the two started words as ready', () => {
      expect(screen.getByLabelText('Ready today: 1')).toBeOnTheScreen();
      expect(screen.getByLabelText('Words started: 2')).toBeOnTheScreen();
    });

    it('shows the accuracy of the format', () => {
      expect(screen.getByText('50% of 2 questions')).toBeOnTheScreen();
    });

    it('forecasts the review of the missed word', () => {
      expect(screen.getByLabelText('Friday: 1 review')).toBeOnTheScreen();
    });

    it('pages the calendar forward as far as exam day', async () => {
      await pressControl('Next month');

      expect(screen.getByLabelText('February 17, exam day')).toBeOnTheScreen();
      expect(screen.getByLabelText('Next month')).toBeDisabled();
    });

    it('teaches the missed word', async () => {
      await pressControl('Study these words');

      expect(screen.getByText(MISSED_WORD.definitions[0])).toBeOnTheScreen();
    });
  });

  it('names the exam after a switch, and the words that it leaves out', async () => {
    await accessStoredData(device, ({ settings }) =>
      settings.changeSettings({ selectedExam: 'IELTS' }),
    );

    await renderApp(device, '/progress');

    expect(screen.getByText('Your IELTS words')).toBeOnTheScreen();
    expect(screen.getByText(/you started for other exams/)).toBeOnTheScreen();
  });
});
