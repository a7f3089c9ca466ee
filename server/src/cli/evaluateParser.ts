import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createUnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { getErrorMessage } from '../errorMessage';
import { checkLabels, formatReport } from '../parser/evaluation/accuracy';
import { parseLabelledFile } from '../parser/evaluation/labelledFile';
import { runCommand } from './runCommand';

runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || filePath.startsWith('-') || extraArguments.length > 0) {
    throw new Error('Usage: npm run evaluate:parser -- FILE');
  }
  // npm runs scripts in the repository root; INIT_CWD is the caller's directory.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  const content = await readFile(absolutePath, 'utf8').catch(error => {
    throw new Error(`Cannot read ${filePath}: ${getErrorMessage(error)}`);
  });

  const checks = checkLabels(
    parseLabelledFile(content),
    createUnitIndex(BUNDLED_UNITS),
  );
  console.log(formatReport(checks).join('\n'));
});
