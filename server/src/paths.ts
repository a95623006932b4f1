import path from 'node:path';

// The bundle in server/dist/ is at the same depth as this file, so the paths hold for both.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');
export const PROMPTS_DIRECTORY = path.join(__dirname, '..', 'prompts');
export const DOCS_DIRECTORY = path.join(__dirname, '..', '..', 'docs');
