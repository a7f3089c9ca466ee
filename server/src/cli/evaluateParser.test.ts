import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { writeTemporaryFile } from '../../test/temporaryFile';

function runEvaluateParser(filePath: string) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'evaluateParser.ts'), filePath],
    { encoding: 'utf8' },
  );
}

it('prints the scores of a labelled file', async () => {
  const filePath = await writeTemporaryFile(
    '{"text":"A1 Leek","expected":{"included":true,"place":"Leek"}}',
  );

  expect(runEvaluateParser(filePath)).toMatchObject({
    status: 0,
    stdout: 'included: 1/1 (100.0%)\nplace: 1/1 (100.0%)\n',
  });
});

it('fails with one line for a missing file', () => {
  expect(runEvaluateParser('missing.jsonl')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot read missing\.jsonl: .*\n$/),
  });
});
