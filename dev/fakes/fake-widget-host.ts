import type { WidgetHost } from '@/services/widgets/widget-host';
import type { WidgetName } from '@/shared/widgets/widget-snapshot';

export interface FakeWidgetHost extends WidgetHost {
  /** Has one entry for each reload. */
  reloadedWidgets: WidgetName[];
}

export function createFakeWidgetHost(): FakeWidgetHost {
  const snapshots = new Map<WidgetName, string>();
  const host: FakeWidgetHost = {
    reloadedWidgets: [],
    readSnapshotJson: async (widgetName) => snapshots.get(widgetName) ?? null,
    async writeSnapshot(widgetName, snapshot) {
      snapshots.set(widgetName, JSON.stringify(snapshot));
      host.reloadedWidgets.push(widgetName);
    },
  };
  return host;
}
