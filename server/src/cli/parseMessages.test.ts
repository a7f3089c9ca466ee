import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { formatReceiverLine } from '../../../dev/receiver/formatReceiverLine';

function runParseMessages(lines: string[]) {
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'parseMessages.ts')],
    {
      input: lines.join('\r\n'),
      encoding: 'utf8',
    },
  );
  return {
    records: stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
    stderr,
  };
}

it('prints one JSON line per receiver line or bare text', () => {
  const time = new Date('2026-01-10T20:50:00Z');

  const { records } = runParseMessages([
    formatReceiverLine({ time, capcodes: ['0421148'], text: 'SPOED AMBU' }),
    '',
    'A1 Groningenlaan Haarlem',
    'A1 Lijnbaan Leek',
  ]);

  expect(records).toMatchObject([
    { place: 'Appingedam', dispatchedAt: time.toISOString() },
    null,
    { place: 'Leek' },
  ]);
});

it('reports an oversized line on stderr and continues', () => {
  expect(
    runParseMessages(['x'.repeat(2001), 'A1 Lijnbaan Leek']),
  ).toMatchObject({
    records: [{ place: 'Leek' }],
    stderr: expect.stringContaining('Line 1 skipped'),
  });
});
