import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { REPOSITORY_ROOT } from '../../test/serverProcess';
import { writeTemporaryFile } from '../../test/temporaryFile';
import {
  createEmptyTestDatabase,
  createTestDatabase,
} from '../../test/testDatabase';
import { listImportedUnits } from '../units/unitQueries';

const VALID_ROW = '0101001;Brandweer;Amsterdam;Aalsmeer;Bevelvoerders';

async function runImport(databaseUrl: string, text: string) {
  const filePath = await writeTemporaryFile(text);
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli/importUnits.ts', filePath],
    { cwd: REPOSITORY_ROOT, env: { DATABASE_URL: databaseUrl } },
  );
}

it('imports into a database that no server has migrated yet', async () => {
  const { url, database } = await createEmptyTestDatabase();

  const { stdout } = await runImport(url, VALID_ROW);

  expect(stdout).toContain('Units imported: 1.');
  expect(await listImportedUnits(database)).toMatchObject([
    { capcode: '0101001', unitName: 'Bevelvoerders' },
  ]);
});

it('imports nothing from a file with one invalid row', async () => {
  const { url, database } = await createTestDatabase();

  await expect(
    runImport(url, `${VALID_ROW}\nx${VALID_ROW}`),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('line 2: capcode'),
  });

  expect(await listImportedUnits(database)).toEqual([]);
});
