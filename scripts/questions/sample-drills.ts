import { createSeededRandom } from '@/dev/fakes/seeded-random';
import { drawSample } from '@/scripts/catalog/seeded-sample';
import { bundledCatalog as catalog } from '@/shared/catalog/bundled-catalog';
import { EXAM_CODES } from '@/shared/catalog/exams';
import { buildDrillQuestion } from '@/shared/questions/drills/build-drill-question';

const MAX_COUNT = 5000;
const [seed = '', countArgument, keyArgument] = process.argv.slice(2);
const count = Number(countArgument);
const isCountValid = Number.isInteger(count) && count >= 1 && count <= MAX_COUNT;

if (!/^[1-9]\d{0,8}$/.test(seed) || !isCountValid || (keyArgument && keyArgument !== '--key')) {
  console.error(
    `Usage: npm run drills:sample -- SEED COUNT [--key] (SEED a positive integer, COUNT from 1 to ${MAX_COUNT})`,
  );
  process.exit(2);
}

const random = createSeededRandom(Number(seed));
const formats = ['meaning', 'blank', 'synonym'] as const;
const sample = EXAM_CODES.flatMap((exam) =>
  drawSample(catalog.listWords(exam), `${seed}:${exam}`, Math.ceil(count / EXAM_CODES.length)).map(
    (word) => ({ exam, word }),
  ),
).slice(0, count);

sample.forEach(({ exam, word }, index) => {
  const { text, parts } = buildDrillQuestion(word, {
    catalog,
    exam,
    accent: 'en-US',
    formats,
    random,
  });
  const printedOptions = parts.flatMap(({ options = [], correctAnswers }) =>
    (keyArgument ? correctAnswers : options).map(
      (option) => `${'ABCD'[options.indexOf(option)]}) ${option}`,
    ),
  );
  const heading = keyArgument ? '' : `[${exam}] ${text}\n  `;
  console.log(`${index + 1}. ${heading}${printedOptions.join('  ')}`);
});
