import fc from 'fast-check';
import { parseReceiverLine } from './parseReceiverLine';
import { readReceiverLog } from './receiverReader';

const NOW = new Date('2026-07-01T12:30:00Z');
const TIME = new Date('2026-07-01T12:00:05Z');
const TEXT = 'P 1 BNN-01 BR woning Hoofdstraat Winsum Gr 011531';
const HEADER = 'FLEX|2026-07-01 12:00:05|1600/2/K/A|00.003|000401531|ALN|';
const TIMELESS_HEADER = 'FLEX|1600/2/K/A|00.003|000401531|ALN|';
const NEXT_PREFIX = 'FLEX_NEXT|2026-07-01 14:00:05+02:00|1600/2|00.003.A';

function readMessage(line, now = NOW) {
  return readReceiverLog(line, now).messages[0];
}

describe('layouts', () => {
  it.each([
    [
      'FLEX before 1.1.6',
      'FLEX: 2026-07-01 12:00:05 1600/2/A 00.003 [000401531] ALN ',
      TIME,
    ],
    [
      'FLEX 1.1.8',
      'FLEX: 2026-07-01 12:00:05 1600/2/K/A 00.003 [000401531] ALN ',
      TIME,
    ],
    ['FLEX', HEADER, TIME],
    ['FLEX --timestamp', `2026-07-01 08:00:05: ${HEADER}`, TIME],
    ['FLEX --label', `attic: ${HEADER}`, TIME],
    ['FLEX --flex-no-ts', TIMELESS_HEADER, NOW],
    [
      'FLEX --flex-no-ts --timestamp',
      `2026-07-01 14:00:05: ${TIMELESS_HEADER}`,
      TIME,
    ],
    [
      'FLEX --flex-no-ts --iso8601',
      `2026-07-01T12:00:05.000337: ${TIMELESS_HEADER}`,
      TIME,
    ],
    [
      'FLEX_NEXT before 1.6',
      'FLEX_NEXT|1600/2|00.003.A|0000401531|SS|5|ALN|3.0.K|',
      NOW,
    ],
    ['FLEX_NEXT', `${NEXT_PREFIX}|0000401531|S|ALN|K.0/3.N0.R0.K+.SIG+|`, TIME],
  ])('reads %s', (_layout, header, dispatchedAt) => {
    expect(readMessage(header + TEXT)).toEqual({
      text: TEXT,
      capcodes: ['0401531'],
      sourceTime: dispatchedAt,
      dispatchedAt,
      frame: '00.003',
      source: 'receiver',
    });
  });

  it.each([
    ['FLEX', 'FLEX|1600/2/K/A|00.003|002029572 000401531 000401998|ALN|'],
    [
      'FLEX_NEXT before 1.6',
      'FLEX_NEXT|1600/2|00.003.A|0002029572|SG|5|ALN|3.0.K|0000401531|0000401998|',
    ],
    [
      'FLEX_NEXT',
      `${NEXT_PREFIX}|0002029572 0000401531 0000401998|T|ALN|K.0/3.N0.R0.K+.SIG+.G4|`,
    ],
  ])('reads the group members of %s', (_layout, header) => {
    expect(readMessage(header + TEXT)).toMatchObject({
      text: TEXT,
      capcodes: ['2029572', '0401531', '0401998'],
    });
  });

  it('keeps the text of a line whose address is no capcode', () => {
    const line = HEADER.replace('000401531', '134619259') + TEXT;
    expect(readMessage(line)).toMatchObject({ text: TEXT, capcodes: [] });
  });
});

describe('text', () => {
  it.each([
    ['field separators', 'A1 | brug|ALN|open', 'A1 | brug|ALN|open'],
    ['a CRLF line end', `${TEXT}\r\n`, TEXT],
    ['NUL bytes', 'BR wo\0ning\0', 'BR woning'],
    ['a carriage return', 'BR\rwoning', 'BR woning'],
    ['a no-break space', 'BR\u00a0woning', 'BR woning'],
    ['colour codes', '\x1b[31mBR\x1b[0m woning', 'BR woning'],
    ['a lone surrogate', 'BR \ud800woning', 'BR woning'],
  ])('reads text with %s', (_case, printed, expected) => {
    expect(readMessage(HEADER + printed).text).toBe(expected);
  });

  it('turns the escaped line breaks of FLEX_NEXT into spaces', () => {
    const line = `${NEXT_PREFIX}|0000401531|S|ALN|K.0/3|BR\\nwoning`;
    expect(readMessage(line).text).toBe('BR woning');
  });
});

describe('time', () => {
  it('limits dispatchedAt to now', () => {
    const now = new Date('2026-07-01T11:50:00Z');
    expect(readMessage(HEADER + TEXT, now).dispatchedAt).toEqual(now);
  });

  it.each([
    ['2026-10-25T00:30:01Z', '2026-10-25T00:30:00Z'],
    ['2026-10-25T01:30:01Z', '2026-10-25T01:30:00Z'],
  ])('at %s, reads the repeated local time 02:30 as %s', (now, expected) => {
    const line = `2026-10-25 02:30:00: ${TIMELESS_HEADER}${TEXT}`;
    expect(readMessage(line, new Date(now)).sourceTime).toEqual(
      new Date(expected),
    );
  });
});

describe('lines without a message', () => {
  it.each([
    'multimon-ng 1.2.0',
    '  (C) 2012-2022 by Elias Oenal',
    'Available demodulators: POCSAG512 FLEX FLEX_NEXT',
    'Enabled demodulators: FLEX',
    'FLEX: 2026-07-01 12:00:05 1600/2/A 00.003 [000401531] NUM 112',
    'FLEX|1600/2/A|00.003|[000401531]|TON ',
    'FLEX|2026-07-01 12:00:05|1600/2/K/A|00.003|000401531|NUM|112',
    'FLEX_NEXT|1600/2|00.003.A|0000401531|SS|3|NUM|112',
    `${NEXT_PREFIX}|0000401531|S|INS|K.GRP|slot=4 deliver_frame=40`,
    `${NEXT_PREFIX}|0000000000|B|FLEXTIME|K|12:00`,
    HEADER,
    '\0\0',
  ])('ignores %j', line => {
    expect(parseReceiverLine(line, NOW)).toEqual({ kind: 'ignored' });
  });

  it.each([
    ['unknownFormat', TEXT],
    ['malformedFields', HEADER.slice(0, 45)],
    ['malformedFields', HEADER.replace('000401531', '0004x1531') + TEXT],
    ['invalidTime', HEADER.replace('07-01', '02-30') + TEXT],
    ['invalidTime', HEADER.replace('12:00', '25:00') + TEXT],
    ['invalidTime', HEADER.replace('2026', '0000') + TEXT],
    [
      'invalidTime',
      HEADER.replace('2026-07-01 12:00:05', '9999-12-31 23:59:59-01:00') + TEXT,
    ],
  ])('gives %s for %j', (code, line) => {
    expect(parseReceiverLine(line, NOW)).toMatchObject({ rejection: { code } });
  });

  it('explains why --json output is refused', () => {
    const line = '{"capcode":2029572,"demod_name":"flex_alphanumeric"}';
    expect(parseReceiverLine(line, NOW).rejection.reason).toMatch(
      /--json drops the member capcodes/,
    );
  });

  it('accepts a line of 2,000 characters', () => {
    const line = `${HEADER.padEnd(2000, 'x')}\r`;
    expect(parseReceiverLine(line, NOW).kind).toBe('message');
  });

  it('refuses a line of 2,001 characters', () => {
    const line = HEADER.padEnd(2001, 'x');
    expect(parseReceiverLine(line, NOW).rejection.code).toBe('lineTooLong');
  });
});

it('returns only storable messages for any corruption of a line', () => {
  const line = HEADER + TEXT;
  const corruptedLine = fc
    .tuple(
      fc.nat(line.length),
      fc.nat(3),
      fc.string({ unit: 'binary-ascii', maxLength: 3 }),
    )
    .map(
      ([index, length, noise]) =>
        line.slice(0, index) + noise + line.slice(index + length),
    );

  fc.assert(
    fc.property(corruptedLine, text => {
      for (const message of readReceiverLog(text, NOW).messages) {
        expect(message.text).toMatch(/^\P{Cc}+$/u);
        expect(message.capcodes.join('')).toMatch(/^(\d{7})*$/);
        expect(message.dispatchedAt.getTime()).toBeLessThanOrEqual(
          NOW.getTime(),
        );
      }
    }),
    { seed: 2000, numRuns: 5000 },
  );
});
