import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { buildViewer } from './buildViewer';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: {
    index: 'src/index.ts',
    passwordWorker: 'src/services/passwordWorker.js',
    'commands/migrate': 'src/commands/migrate.ts',
    'commands/grantPro': 'src/commands/grantPro.ts',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // core/ is bundled and packages are not, so core/ loads zod from the server's node_modules.
  packages: 'external',
  // Keeps esbuild from reading the app's tsconfig for core/, which extends an Expo package.
  tsconfigRaw: {},
});
await buildViewer(path.resolve(OUTPUT_DIRECTORY, 'viewer'));
