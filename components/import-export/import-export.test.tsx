import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { enterText, pressControl } from '@/e2e/support/interactions';
import { listRenderedWordIds } from '@/e2e/support/list-queries';
import { renderApp, renderGuestApp } from '@/e2e/support/render-app';
import { seedProgress, type TestDevice } from '@/e2e/support/test-device';
import { getTestWord } from '@/e2e/support/test-words';

jest.mock('expo-clipboard');

let device: TestDevice;

beforeEach(async () => {
  device = await renderGuestApp('/import');
});

async function pickFile(bytes: Uint8Array): Promise<void> {
  device.files.pickedBytes = new Uint8Array(bytes);
  await pressControl('Choose a file');
}

describe('import', () => {
  it.each([
    ['Bookmark them', 'Bookmarked'],
    ['Add to favorites', 'Favorites'],
  ])('"%s" puts the matches of a file under %s', async (buttonLabel, filterLabel) => {
    await pickFile(Buffer.from('\ufeffWord,Meaning\r\nAbate,to lessen\r\ncandour,honesty\r\n'));

    await pressControl(buttonLabel);

    await renderApp(device, '/words');
    await pressControl(filterLabel);
    expect(listRenderedWordIds()).toEqual(['abate', 'candor']);
  });

  it('says which matches are locked', async () => {
    await pickFile(Buffer.from('abate\npetrichor'));

    expect(screen.getByText('abate, petrichor (locked bonus word)')).toBeOnTheScreen();
  });

  it('copies the terms of a pasted list that did not match', async () => {
    await enterText('Word list', 'abate\nblorft\nzzyzx');
    await pressControl('Find these words');

    await pressControl('Copy these');

    expect(setStringAsync).toHaveBeenCalledWith('blorft\nzzyzx');
  });

  it.each([
    [/larger than 5 MB/, Buffer.alloc(5_000_001, 'a')],
    [/more than 50,000 rows/, Buffer.from('abate\n'.repeat(50_001))],
    [/isn't a text file/, Buffer.from('PK\u0003\u0004\0\0')],
    [/isn't UTF-8 text/, Buffer.from('naïve', 'latin1')],
  ])('refuses a file with the message %s', async (expectedMessage, bytes) => {
    await pickFile(bytes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('export', () => {
  beforeEach(async () => {
    await seedProgress(device, [getTestWord('abate')], { favorite: true, note: '=1+1\n"two"' });
    await renderApp(device, '/settings');
    await pressControl(/^Export my words/);
  });

  it('shares the marks and notes as CSV, with a formula turned into text', () => {
    expect(device.files.sharedTexts).toEqual([
      '\ufeff"word","part of speech","definition","favorite","bookmarked","mastered","seen","note"\r\n' +
        `"abate","verb","${getTestWord('abate').definitions[0]}","yes","no","no","no","'=1+1\n""two"""`,
    ]);
  });

  it('gives a file that imports again', async () => {
    await renderApp(device, '/import');

    await pickFile(Buffer.from(device.files.sharedTexts.join('')));

    expect(screen.getByText('1 word found')).toBeOnTheScreen();
  });
});
