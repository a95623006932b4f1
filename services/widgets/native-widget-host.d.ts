import type { WidgetHost } from './widget-host';

/** Metro resolves this module to its `.ios` or `.android` file. */
export declare const nativeWidgetHost: WidgetHost;
