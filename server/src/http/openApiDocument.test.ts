import { readFile } from 'node:fs/promises';
import { buildOpenApiDocument, OPEN_API_FILE } from './openApiDocument';

it('matches docs/openapi.json, which `npm run generate:openapi` writes', async () => {
  const expectedDocument = JSON.parse(await readFile(OPEN_API_FILE, 'utf8'));

  expect(await buildOpenApiDocument()).toEqual(expectedDocument);
}, 60_000);
