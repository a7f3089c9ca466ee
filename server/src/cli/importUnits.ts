import path from 'node:path';
import * as v from 'valibot';
import { configSchema } from '../config';
import { createDatabase } from '../database/database';
import { createPool } from '../database/pool';
import { prepareDatabase } from '../database/prepareDatabase';
import { parseEnvironment } from '../environment';
import { createLogger } from '../logger';
import { readUnitFile } from '../units/unitFile';
import { saveImportedUnits } from '../units/unitQueries';
import { runCommand } from './runCommand';

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || filePath.startsWith('-') || extraArguments.length > 0) {
    throw new Error('Usage: npm run import:units -- FILE');
  }
  const { DATABASE_URL } = parseEnvironment(
    v.pick(configSchema, ['DATABASE_URL']),
    process.env,
  );
  // npm runs scripts in the repository root; INIT_CWD is the caller's directory.
  const { units, skippedCounts } = await readUnitFile(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );

  const logger = createLogger('silent');
  await prepareDatabase(DATABASE_URL, logger);
  const pool = createPool(DATABASE_URL, logger);
  try {
    await saveImportedUnits(createDatabase(pool), units);
  } finally {
    await pool.end();
  }

  const { bundled, repeated, unnamed } = skippedCounts;
  console.log(
    `Units imported: ${units.length}. Rows skipped: ${bundled} in the bundled table, ${repeated} repeated, ${unnamed} without a description.`,
  );
});
