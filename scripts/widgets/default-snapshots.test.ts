import { readFileSync } from 'node:fs';

import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { buildDefaultSnapshot } from '@/shared/widgets/build-snapshots';
import { WIDGET_NAMES } from '@/shared/widgets/widget-snapshot';

test.each(WIDGET_NAMES)(
  'targets/widget/%s.json is what `npm run catalog:refresh` writes',
  (widgetName) => {
    const json = readFileSync(`targets/widget/${widgetName}.json`, 'utf8');

    expect(JSON.parse(json)).toEqual(buildDefaultSnapshot(bundledCatalog, widgetName));
  },
);
