import AsyncStorage from '@react-native-async-storage/async-storage';
import { requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetName } from '@/shared/widgets/widget-snapshot';
import { renderWordWidget } from '@/widgets/word-widget';

import type { WidgetHost } from './widget-host';

function getStorageKey(widgetName: WidgetName): string {
  return `widgets/${widgetName}`;
}

export const nativeWidgetHost: WidgetHost = {
  readSnapshotJson: (widgetName) => AsyncStorage.getItem(getStorageKey(widgetName)),
  async writeSnapshot(widgetName, snapshot) {
    await AsyncStorage.setItem(getStorageKey(widgetName), JSON.stringify(snapshot));
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (widgetInfo) => renderWordWidget(widgetName, snapshot, widgetInfo),
    });
  },
};
