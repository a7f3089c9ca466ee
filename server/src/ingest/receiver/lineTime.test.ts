import { stampReceiverLine } from './lineTime';
import { readReceiverLog } from './receiverReader';

const ARRIVAL_TIME = new Date('2026-07-02T12:00:05.250Z');
const RETRY_TIME = new Date('2026-07-03T08:00:00Z');
const TIMELESS_LINE = 'FLEX|1600/2/K/A|00.003|000401531|ALN|BR woning';

function readStampedTime(line) {
  const stampedLine = stampReceiverLine(line, ARRIVAL_TIME);
  return readReceiverLog(stampedLine, RETRY_TIME).messages[0].dispatchedAt;
}

it.each([
  TIMELESS_LINE,
  `attic: ${TIMELESS_LINE}`,
  `${TIMELESS_LINE} 2026-01-01 10:00:00`,
  'FLEX_NEXT|1600/2|00.003.A|0000401531|SS|5|ALN|3.0.K|BR woning',
])('gives %j its arrival time', line => {
  expect(readStampedTime(line)).toEqual(ARRIVAL_TIME);
});

it("reads a --timestamp prefix in the machine's time zone", () => {
  expect(readStampedTime(`2026-07-01 09:15:00: ${TIMELESS_LINE}`)).toEqual(
    new Date(2026, 6, 1, 9, 15),
  );
});

it.each([
  'FLEX|2026-07-01 12:00:05|1600/2/K/A|00.003|000401531|ALN|BR woning',
  `2026-07-01T12:00:05.000Z: ${TIMELESS_LINE}`,
  'Enabled demodulators: FLEX',
  '{"capcode":401531}',
])('leaves %j unchanged', line => {
  expect(stampReceiverLine(line, ARRIVAL_TIME)).toBe(line);
});
