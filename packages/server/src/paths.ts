// This file and the production bundle are both one directory below the package root.

import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url)
);
export const PUBLIC_DIRECTORY = fileURLToPath(
  new URL('../public', import.meta.url)
);
