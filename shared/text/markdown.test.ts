import { getBlockText, parseMarkdown, toPlainText } from './markdown';

it.each([
  ['a link', '[label](https://a.example)', 'label'],
  ['an image', '![description](https://a.example/b.png)', 'description'],
  ['HTML', 'A <img src="b.png"> tag', 'A <img src="b.png"> tag'],
  ['a line break tag', 'Read<br>Review', 'Read\nReview'],
  ['an entity', 'Q &amp; A', 'Q & A'],
])('reduces %s to plain text', (_description, markdown, expectedText) => {
  expect(parseMarkdown(markdown).map(getBlockText)).toEqual([expectedText]);
});

it('keeps tildes', () => {
  expect(toPlainText('~20 words (~10 min)')).toBe('~20 words (~10 min)');
});

it('keeps paragraphs and list markers in plain text', () => {
  expect(toPlainText('# Plan\n1. **Read**\n   - *daily*\n\nDone')).toBe(
    'Plan\n1. Read\n  • daily\n\nDone',
  );
});

it('marks bold spans', () => {
  expect(parseMarkdown('A **root**')).toMatchObject([
    { spans: [{ text: 'A ' }, { text: 'root', isBold: true }] },
  ]);
});

it('numbers an ordered list from its start and indents a nested list', () => {
  expect(parseMarkdown('3. Outer\n   - Inner\n4. Next')).toMatchObject([
    { marker: '3.', indentLevel: 0 },
    { marker: '•', indentLevel: 1 },
    { marker: '4.', indentLevel: 0 },
  ]);
});
