import { parseGloss } from './gloss';

describe('parseGloss', () => {
  it('separates the examples from a definition that has a semicolon', () => {
    expect(parseGloss('make less; reduce; "the storm abated"; "did it abate?"- Anon  ')).toEqual({
      definition: 'Make less; reduce.',
      examples: ['The storm abated.', 'Did it abate?'],
    });
  });

  it('capitalizes the first word after a label', () => {
    expect(parseGloss('(law) a wrongful act').definition).toBe('(law) A wrongful act.');
  });

  it('replaces ASCII quotation marks', () => {
    expect(parseGloss("followed by `to'").definition).toBe('Followed by ‘to’.');
  });
});
