import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

import type { WidgetHost } from './widget-host';

// app.config.ts gives the app and the widget extension this App Group.
const storage = new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);

export const nativeWidgetHost: WidgetHost = {
  readSnapshotJson: (widgetName) => Promise.resolve(storage.get(widgetName)),
  writeSnapshot(widgetName, snapshot) {
    storage.set(widgetName, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget(widgetName);
    return Promise.resolve();
  },
};
