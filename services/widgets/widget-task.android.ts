import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { widgetNameSchema } from '@/shared/widgets/widget-snapshot';
import { renderWordWidget } from '@/widgets/word-widget';

import { loadSnapshot, type WidgetServices } from './stored-snapshots';

/** Registers the headless task that Android runs hourly, and when a widget is added or resized. */
export function registerWidgetTask(services: WidgetServices): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const widgetName = widgetNameSchema.parse(widgetInfo.widgetName);
    const snapshot = await loadSnapshot(services, widgetName);
    renderWidget(renderWordWidget(widgetName, snapshot, widgetInfo));
  });
}
