// Writes the snapshots that the iOS widgets show until first launch. Android builds them at run time.
import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { buildDefaultSnapshot } from '@/shared/widgets/build-snapshots';
import { WIDGET_NAMES } from '@/shared/widgets/widget-snapshot';

async function writeDefaultSnapshots(): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    const filepath = `targets/widget/${widgetName}.json`;
    const json = JSON.stringify(buildDefaultSnapshot(bundledCatalog, widgetName));
    writeFileSync(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
  }
}

void writeDefaultSnapshots();
