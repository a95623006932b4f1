import { isBuiltin } from 'node:module';

import { build } from 'esbuild';

import { dependencies } from './package.json';

function getPackageName(importPath: string): string {
  return importPath.split('/', importPath.startsWith('@') ? 2 : 1).join('/');
}

// A full install hoists the app's packages too, so only the image's build would miss one.
it('lists exactly the packages that the server and its shared/ code import', async () => {
  const { metafile } = await build({
    entryPoints: ['server/src/main.ts'],
    tsconfig: 'server/tsconfig.build.json',
    platform: 'node',
    packages: 'external',
    bundle: true,
    metafile: true,
    write: false,
  });

  const packageNames = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter(({ path }) => !isBuiltin(path))
    .map(({ path }) => getPackageName(path));

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(dependencies)));
});
