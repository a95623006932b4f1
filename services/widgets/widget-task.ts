import type { WidgetServices } from './stored-snapshots';

/** Only Android has a task, in widget-task.android.ts. On iOS, targets/widget renders the widgets. */
export function registerWidgetTask(_services: WidgetServices): void {}
