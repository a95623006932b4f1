// prettier-ignore
const IPA_BY_PHONEME: Record<string, string> = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɝ', ER0: 'ɚ',
  EY: 'eɪ', IH: 'ɪ', IY: 'i', OW: 'oʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'u',
  B: 'b', CH: 'tʃ', D: 'd', DH: 'ð', F: 'f', G: 'ɡ', HH: 'h', JH: 'dʒ', K: 'k', L: 'l', M: 'm',
  N: 'n', NG: 'ŋ', P: 'p', R: 'r', S: 's', SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j',
  Z: 'z', ZH: 'ʒ',
};

/** Consonant clusters that can begin an English syllable. */
// prettier-ignore
const ONSET_CLUSTERS = new Set([
  'B L', 'F L', 'G L', 'K L', 'P L', 'S L',
  'B R', 'D R', 'F R', 'G R', 'K R', 'P R', 'SH R', 'T R', 'TH R',
  'D W', 'G W', 'K W', 'S W', 'T W', 'TH W',
  'B Y', 'F Y', 'G Y', 'HH Y', 'K Y', 'M Y', 'P Y', 'V Y',
  'S F', 'S K', 'S P', 'S T', 'S K L', 'S K R', 'S K W', 'S K Y', 'S P L', 'S P R', 'S P Y', 'S T R',
]);

const MARK_BY_STRESS_DIGIT: Record<string, string> = { '1': 'ˈ', '2': 'ˌ' };

/** ARPAbet vowels end in a stress digit: 0 (none), 1 (primary) or 2 (secondary). */
function isVowel(phoneme: string): boolean {
  return /\d$/.test(phoneme);
}

export function listVowels(arpabet: string): string[] {
  return arpabet.split(' ').filter(isVowel);
}

function isLegalOnset(phonemes: string[]): boolean {
  if (phonemes.some(isVowel)) return false;
  return phonemes.length === 1 ? phonemes[0] !== 'NG' : ONSET_CLUSTERS.has(phonemes.join(' '));
}

/** Returns the index of the longest legal onset before the vowel at `vowelIndex`. */
function findSyllableStart(phonemes: string[], vowelIndex: number): number {
  if (vowelIndex === phonemes.findIndex(isVowel)) return 0;
  let start = vowelIndex;
  while (isLegalOnset(phonemes.slice(start - 1, vowelIndex))) start -= 1;
  return start;
}

function convertPhoneme(phoneme: string): string {
  const symbol = IPA_BY_PHONEME[phoneme] ?? IPA_BY_PHONEME[phoneme.replace(/\d$/, '')];
  if (symbol === undefined) throw new Error(`Unknown ARPAbet phoneme "${phoneme}"`);
  return symbol;
}

/** Converts space-separated ARPAbet to IPA. Monosyllables get no stress mark. */
export function convertArpabetToIpa(arpabet: string): string {
  // Before a stressed vowel, the r of ER0 is the next syllable's onset: əˈraɪz, not ɚˈaɪz.
  const phonemes = arpabet.replace(/ER0(?= [A-Z]+[12])/g, 'AH0 R').split(' ');
  const symbols = phonemes.map(convertPhoneme);
  if (listVowels(arpabet).length === 1) return symbols.join('');

  phonemes.forEach((phoneme, index) => {
    const stressMark = MARK_BY_STRESS_DIGIT[phoneme.slice(-1)];
    if (stressMark === undefined) return;
    const start = findSyllableStart(phonemes, index);
    symbols[start] = stressMark + symbols[start];
  });
  return symbols.join('');
}
