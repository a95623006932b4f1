// Usage: npm run --silent import:preview -- FILE. Prints what the app's import would match.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { bundledCatalog } from '@/shared/catalog/bundled-catalog';
import { matchWordList } from '@/shared/import-export/match-word-list';
import { readListFile } from '@/shared/import-export/read-list-file';

async function previewImport(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run --silent import:preview -- FILE');
  // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  const text = await readListFile({
    byteCount: (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  console.log(JSON.stringify(matchWordList(bundledCatalog, text)));
}

previewImport(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
