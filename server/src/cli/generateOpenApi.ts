import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { buildOpenApiDocument, OPEN_API_FILE } from '../http/openApiDocument';
import { runCommand } from './runCommand';

runCommand(async () => {
  const json = JSON.stringify(await buildOpenApiDocument());
  await writeFile(OPEN_API_FILE, await format(json, { parser: 'json' }));
  console.log(`Wrote ${OPEN_API_FILE}`);
});
