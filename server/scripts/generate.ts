import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { createOpenApiDocument } from './openApiDocument';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const documentJson = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;
const generatedFiles = {
  'server/openapi.json': documentJson,
  'src/services/api/schema.d.ts': COMMENT_HEADER + astToString(await openapiTS(documentJson)),
};

for (const [path, text] of Object.entries(generatedFiles)) {
  const fileUrl = new URL(`../../${path}`, import.meta.url);
  if (!options.check) {
    await writeFile(fileUrl, text);
  } else if ((await readFile(fileUrl, 'utf8')) !== text) {
    console.error(`${path} is stale: run "npm run generate --prefix server".`);
    process.exitCode = 1;
  }
}
