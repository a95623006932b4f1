import {
  loadSnapshot,
  updateStudyWidget,
  updateWordOfTheDayWidget,
} from '@/services/widgets/stored-snapshots';
import {
  getPeriod,
  getWidgetWord,
  type WidgetName,
  type WidgetWord,
} from '@/shared/widgets/widget-snapshot';

import { runAfterLaunch } from './study-data';
import type { TestDevice } from './test-device';

export async function readWidgetWord(
  device: TestDevice,
  widgetName: WidgetName,
): Promise<WidgetWord> {
  const snapshot = await loadSnapshot(device, widgetName);
  const word = getWidgetWord(snapshot, getPeriod(widgetName, Date.now()));
  if (!word) throw new Error(`The ${widgetName} widget shows no word`);
  return word;
}

/** Updates both widgets from the stored data, without a screen. Returns and clears `reloadedWidgets`. */
export function updateWidgets(device: TestDevice): Promise<WidgetName[]> {
  return runAfterLaunch(device, async ({ progress, settings }) => {
    const { selectedExam, accent } = settings.getState();
    await updateWordOfTheDayWidget(device, selectedExam, accent);
    await updateStudyWidget(device, selectedExam, accent, progress.getState());
    return device.widgets.reloadedWidgets.splice(0);
  });
}
