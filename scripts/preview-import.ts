// Usage: npm run --silent import:preview -- FILE. Prints what the app's import would read.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { createMemorySqlite } from '@/dev/fakes/memory-sqlite';
import { createDictionary } from '@/services/dictionary/dictionary';
import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { readImportFile } from '@/shared/import-export/files/read-import-file';
import { buildImportPreview } from '@/shared/import-export/import-preview';
import { ignoreProgress } from '@/shared/import-export/report-progress';
import { summarizePreview } from '@/shared/import-export/summarize-preview';

async function previewImport(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run --silent import:preview -- FILE');
  // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  const file = {
    name: path.basename(filePath),
    byteCount: (await stat(filePath)).size,
    readBytes: async () => new Uint8Array(await readFile(filePath)),
  };
  const { deserializeDatabase } = createMemorySqlite();
  const { lookUpTerms } = createDictionary(async () =>
    deserializeDatabase(await readFile('assets/dictionary.db')),
  );
  const context = {
    catalog: bundledCatalog,
    deserializeDatabase,
    lookUpTerms,
    reportProgress: ignoreProgress,
  };
  const preview = await buildImportPreview(await readImportFile(file, context), {}, context);
  console.log(JSON.stringify(summarizePreview(preview)));
}

previewImport(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
