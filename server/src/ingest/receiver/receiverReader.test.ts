import { formatReceiverLine } from '../../../../dev/receiver/formatReceiverLine';
import { createReceiverReader, readReceiverLog } from './receiverReader';

const NOW = new Date('2026-07-01T13:00:00Z');
const START_MS = Date.parse('2026-07-01T12:00:00Z');

function formatLine(
  flag,
  frame,
  text,
  { capcodes = ['0401531'], second = 0 } = {},
) {
  const time = new Date(START_MS + second * 1000);
  return formatReceiverLine({ time, capcodes, text, flag, frame });
}

function formatOldLine(flag, frame, capcode, text) {
  return `FLEX: 2026-07-01 12:00:00 1600/2/${flag}/A ${frame} [00${capcode}] ALN ${text}`;
}

function formatNextLine(status, text) {
  return `FLEX_NEXT|2026-07-01 14:00:00+02:00|1600/2|00.001.A|0000401531|S|ALN|${status}|${text}`;
}

function readMessages(lines) {
  return readReceiverLog(lines.join('\r\n'), NOW).messages;
}

function readTexts(lines) {
  return readMessages(lines).map(message => message.text);
}

describe('fragments', () => {
  it.each([
    ['BR wo', 'ning'],
    ['BR ', 'woning'],
    ['BR', ' woning'],
    ['BR woning', ''],
  ])('joins %j and %j without trimming', (first, last) => {
    const lines = [
      formatLine('F', '00.001', first),
      formatLine('C', '00.002', last),
    ];
    expect(readTexts(lines)).toEqual(['BR woning']);
  });

  it('joins three fragments across the restart of the frame numbers', () => {
    const lines = [
      formatLine('F', '14.127', 'BR '),
      formatLine('F', '00.000', 'woning '),
      formatLine('C', '00.001', 'Winsum'),
    ];
    expect(readTexts(lines)).toEqual(['BR woning Winsum']);
  });

  it('joins the fragments of a log of many hours without times', () => {
    const texts = Array.from({ length: 100 }, (_, index) => `BR ${index}`);
    const lines = texts.flatMap((_, index) => {
      const cycle = String((index * 11) % 15).padStart(2, '0');
      return [
        `FLEX|1600/2/F/A|${cycle}.001|000${401000 + index}|ALN|BR `,
        `FLEX|1600/2/C/A|${cycle}.002|000${401000 + index}|ALN|${index}`,
      ];
    });
    expect(readTexts(lines)).toEqual(texts);
  });

  it('joins interleaved fragments by capcode', () => {
    const otherUnit = { capcodes: ['0401831'] };
    const lines = [
      formatLine('F', '00.001', 'BR '),
      formatLine('F', '00.001', 'BR ', otherUnit),
      formatLine('C', '00.002', 'buiten', otherUnit),
      formatLine('C', '00.002', 'woning'),
    ];
    expect(readMessages(lines)).toMatchObject([
      { text: 'BR buiten', capcodes: ['0401831'] },
      { text: 'BR woning', capcodes: ['0401531'] },
    ]);
  });

  it('keeps the members and time of the first fragment', () => {
    const lines = [
      formatLine('F', '00.001', 'BR ', { capcodes: ['2029570', '0401531'] }),
      formatLine('C', '00.002', 'woning', { capcodes: ['2029570'], second: 2 }),
    ];
    expect(readMessages(lines)).toMatchObject([
      { capcodes: ['2029570', '0401531'], dispatchedAt: new Date(START_MS) },
    ]);
  });

  it('does not join an unfinished message to the next one', () => {
    const lines = [
      formatLine('F', '00.001', 'BR wo'),
      formatLine('F', '00.009', 'Lift', { second: 15 }),
      formatLine('C', '00.010', 'opsluiting', { second: 17 }),
    ];
    expect(readTexts(lines)).toEqual(['BR wo', 'Liftopsluiting']);
  });

  it('does not join fragments that are over 30 s apart', () => {
    const lines = [
      formatLine('F', '00.001', 'BR wo'),
      formatLine('C', '00.018', 'opsluiting', { second: 31 }),
    ];
    expect(readTexts(lines)).toEqual(['BR wo', 'opsluiting']);
  });

  it('does not join fragments beyond 2,000 characters', () => {
    const texts = ['a'.repeat(1500), 'b'.repeat(1500)];
    const lines = [
      formatLine('F', '00.001', texts[0]),
      formatLine('C', '00.002', texts[1]),
    ];
    expect(readTexts(lines)).toEqual(texts);
  });

  it('returns an unfinished message when a line 30 s later is read', () => {
    const reader = createReceiverReader();
    reader.readLine(formatLine('F', '00.001', 'BR wo'), NOW);

    const laterLine = formatLine('K', '00.018', 'test', { second: 31 });

    expect(reader.readLine(laterLine, NOW).messages).toMatchObject([
      { text: 'BR wo' },
      { text: 'test' },
    ]);
  });

  it.each([
    ['C.1/0.N0.R0.K+.SIG+', 'BR woning'],
    ['PARTIAL.N0.K+', 'BR wo'],
  ])('takes the whole text from the FLEX_NEXT line %s', (status, text) => {
    const lines = [
      formatNextLine('F.0/3.N0.R0.K+', 'BR wo'),
      formatNextLine(status, text),
    ];
    expect(readTexts(lines)).toEqual([text]);
  });
});

describe('one line per capcode', () => {
  const capcodes = ['2029570', '0401531', '0401998'];

  it('unites the capcodes of one frame and text', () => {
    const lines = capcodes.map(capcode =>
      formatOldLine('K', '00.001', capcode, 'BR woning'),
    );
    expect(readMessages(lines)).toMatchObject([
      { text: 'BR woning', capcodes },
    ]);
  });

  it("completes the members' fragments with that of the group address", () => {
    const lines = [
      ...capcodes.map(capcode => formatOldLine('F', '00.001', capcode, 'BR ')),
      formatOldLine('C', '00.002', '2029570', 'woning'),
    ];
    expect(readMessages(lines)).toMatchObject([
      { text: 'BR woning', capcodes },
    ]);
  });
});

it.each(['\n', '\r\n', '\r'])('reads lines that end in %j', lineEnd => {
  const log = `${formatLine('K', '00.001', 'test')}${lineEnd}`.repeat(2);
  expect(readTexts([log])).toEqual(['test', 'test']);
});

it('reports the line number of a rejected line', () => {
  const log = `${formatLine('K', '00.001', 'test')}\n\nnoise\n`;
  expect(readReceiverLog(log, NOW).rejections).toMatchObject([
    { lineNumber: 3, code: 'unknownFormat' },
  ]);
});
