import type { WidgetName, WidgetSnapshot } from '@/shared/widgets/widget-snapshot';

/** The home screen widgets, and the storage that they can read while the app is closed. */
export interface WidgetHost {
  /** Returns `null` if no snapshot is stored. */
  readSnapshotJson: (widgetName: WidgetName) => Promise<string | null>;
  /** Stores `snapshot` as JSON and reloads the widget. */
  writeSnapshot: (widgetName: WidgetName, snapshot: WidgetSnapshot) => Promise<void>;
}
