import { writeTemporaryFile } from '../../server/test/temporaryFile';
import { readReplay } from './replay';

const NOW = new Date('2026-06-01T12:00:00Z');
const FIRST_LINE =
  'FLEX|2025-12-27 09:00:00|1600/2/K/A|00.000|000401998|ALN|first';
const LAST_LINE =
  'FLEX|2025-12-27 10:30:00|1600/2/K/A|07.064|000401998|ALN|last';

function writeLog(lines) {
  return writeTemporaryFile(lines.join('\n'));
}

it('shifts the log so that its newest message is from now', async () => {
  const filePath = await writeLog([FIRST_LINE, LAST_LINE]);

  const { messages } = await readReplay(filePath, NOW);

  expect(messages).toMatchObject([
    { text: 'first', time: new Date('2026-06-01T10:30:00Z') },
    { text: 'last', time: NOW },
  ]);
});

it('reports an unreadable line and keeps the others', async () => {
  const filePath = await writeLog([FIRST_LINE, 'noise', LAST_LINE]);

  const { messages, problems } = await readReplay(filePath, NOW);

  expect(messages).toHaveLength(2);
  expect(problems).toEqual([expect.stringMatching(/^line 2: /)]);
});

it('names the cause when the file holds no message', async () => {
  const filePath = await writeLog(['{"demod_name":"flex"}']);

  await expect(readReplay(filePath, NOW)).rejects.toThrow(
    /holds no pager message \(line 1: multimon-ng --json/,
  );
});

it('names a missing file', async () => {
  await expect(readReplay('missing.log', NOW)).rejects.toThrow(
    /Cannot read the --replay file: .*missing\.log/,
  );
});
