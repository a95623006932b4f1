import type { Catalog } from '@/shared/catalog/catalog';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { RandomGenerator } from '@/shared/random/shuffle';
import type { Accent } from '@/shared/settings/settings';

export interface DrillContext {
  catalog: Catalog;
  exam: ExamSelection;
  accent: Accent;
  random: RandomGenerator;
}
