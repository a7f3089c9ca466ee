import { parseLabelledFile } from './labelledFile';

const VALID_LINE = '{"text":"A1 Leek","expected":{"included":true}}';

describe('parseLabelledFile', () => {
  it('accepts a byte order mark, CRLF and empty lines', () => {
    const messages = parseLabelledFile(
      `\uFEFF${VALID_LINE}\r\n\r\n${VALID_LINE}\r\n`,
    );

    expect(messages.map(({ lineNumber }) => lineNumber)).toEqual([1, 3]);
  });

  it.each([
    ['A1 Leek', 'Line 2: a record must be one JSON object'],
    ['{"expected":{"included":true}}', 'Line 2: text is required'],
    [
      '{"text":"","capcodes":["401998"],"expected":{"included":true}}',
      'Line 2: capcodes.0 must have seven digits',
    ],
    [
      '{"text":"","expected":{"included":true,"plaats":"Leek"}}',
      'Line 2: expected.plaats',
    ],
  ])('names the line and the cause for %s', (line, message) => {
    expect(() => parseLabelledFile(`${VALID_LINE}\n${line}`)).toThrow(message);
  });

  it('rejects an empty file', () => {
    expect(() => parseLabelledFile('\n')).toThrow('no labelled messages');
  });
});
