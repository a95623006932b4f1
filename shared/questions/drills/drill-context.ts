import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { RandomGenerator } from '@/shared/random/shuffle';
import type { Accent } from '@/shared/settings/settings';

export interface DrillContext {
  catalog: Catalog;
  exam: ExamSelection;
  accent: Accent;
  random: RandomGenerator;
  /** True to ask only for a word's first sense, which is the one that the exam tests. */
  isFirstSenseOnly?: boolean;
}
