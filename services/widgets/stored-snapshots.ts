import type { Services } from '@/services/services';
import type { ExamSelection } from '@/shared/catalog/exams';
import type { ProgressView } from '@/shared/progress/progress-view';
import type { Accent } from '@/shared/settings/settings';
import { parseJsonOrUndefined } from '@/shared/text/parse-json';
import {
  buildDefaultSnapshot,
  buildStudySnapshot,
  buildWordOfTheDaySnapshot,
} from '@/shared/widgets/build-snapshots';
import {
  getPeriod,
  widgetSnapshotSchema,
  type WidgetName,
  type WidgetSnapshot,
} from '@/shared/widgets/widget-snapshot';

export type WidgetServices = Pick<Services, 'catalog' | 'widgets'>;

/** Returns the stored snapshot, or the default one if no valid snapshot is stored. */
export async function loadSnapshot(
  { catalog, widgets }: WidgetServices,
  widgetName: WidgetName,
): Promise<WidgetSnapshot> {
  const snapshotJson = await widgets.readSnapshotJson(widgetName);
  const result = widgetSnapshotSchema.safeParse(snapshotJson && parseJsonOrUndefined(snapshotJson));
  return result.data ?? buildDefaultSnapshot(catalog, widgetName);
}

export async function updateWordOfTheDayWidget(
  { catalog, widgets }: WidgetServices,
  exam: ExamSelection,
  accent: Accent,
): Promise<void> {
  const snapshot = buildWordOfTheDaySnapshot(catalog, exam, accent);
  if (JSON.stringify(snapshot) === (await widgets.readSnapshotJson('WordOfTheDay'))) return;
  await widgets.writeSnapshot('WordOfTheDay', snapshot);
}

export async function updateStudyWidget(
  services: Services,
  exam: ExamSelection,
  accent: Accent,
  progressView: ProgressView,
): Promise<void> {
  const { catalog, widgets, random, getCurrentTime } = services;
  const previousSnapshot = await loadSnapshot(services, 'Study');
  const currentPeriod = getPeriod('Study', getCurrentTime());
  const snapshot = buildStudySnapshot({
    catalog,
    exam,
    accent,
    progressView,
    previousSnapshot,
    currentPeriod,
    random,
  });
  if (snapshot === previousSnapshot) return;
  await widgets.writeSnapshot('Study', snapshot);
}
