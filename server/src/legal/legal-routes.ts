import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Router } from 'express';
import { marked } from 'marked';

import type { ServerDependencies } from '../dependencies';
import { DOCS_DIRECTORY } from '../paths';

const PAGE_TITLES = { privacy: 'Wordlark privacy policy', terms: 'Wordlark terms of use' };

function renderPage(title: string, markdown: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${title}</title>
    <style>
      body { max-width: 40rem; margin: 0 auto; padding: 1rem 1.25rem 3rem; font: 1.0625rem/1.55 system-ui, sans-serif; }
      h1 { font-size: 1.75rem; line-height: 1.2; }
      h2 { margin-top: 2rem; font-size: 1.25rem; line-height: 1.3; }
      ul { padding-left: 1.25rem; }
      li { margin-bottom: 0.5rem; }
    </style>
  </head>
  <body><main>${marked.parse(markdown, { async: false })}</main></body>
</html>`;
}

/** Serves docs/privacy.md and docs/terms.md as public pages, for the app and the store listings. */
export function createLegalRoutes({ supportEmail }: ServerDependencies): Router {
  const router = Router();
  for (const [name, title] of Object.entries(PAGE_TITLES)) {
    const markdown = readFileSync(path.join(DOCS_DIRECTORY, `${name}.md`), 'utf8');
    const html = renderPage(title, markdown.replaceAll('{{SUPPORT_EMAIL}}', `<${supportEmail}>`));
    router.get(`/${name}`, (_request, response) => {
      response.type('html').send(html);
    });
  }
  return router;
}
