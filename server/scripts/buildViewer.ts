import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { createLogoSvg } from '../../core/theme';
import { createTokenCss } from './tokenCss';

/** Bundles the client's page. `outputDirectory` must be absolute. */
export async function buildViewer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('../viewer', import.meta.url)),
    entryPoints: { index: 'index.html', main: 'main.tsx', styles: 'styles/index.css' },
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['chrome92', 'firefox90', 'safari15.4'],
    loader: { '.html': 'copy' },
    jsx: 'automatic',
    jsxImportSource: 'preact',
    // An alias is resolved from the working directory, so core/ loads the server's copies.
    alias: { three: 'three', zod: 'zod' },
    // Keeps esbuild from reading the app's tsconfig for core/.
    tsconfigRaw: {},
    banner: { css: createTokenCss() },
  });
  await writeFile(path.join(outputDirectory, 'logo.svg'), createLogoSvg());
}
