import { Readable } from 'node:stream';
import { readLines } from './readLines';

async function collectLines(chunks) {
  const lines = [];
  for await (const chunkLines of readLines(Readable.from(chunks))) {
    lines.push(...chunkLines);
  }
  return lines;
}

it.each([
  ['joins a line that spans chunks', ['a\nb', 'c\n'], ['a', 'bc']],
  ['yields a last line without a line feed', ['a\nb'], ['a', 'b']],
  ['drops blank lines', ['a\n\r\n \nb\n'], ['a', 'b']],
  ['keeps trailing spaces', ['a \n'], ['a ']],
  ['ends no line at a carriage return', ['a\rb\n'], ['a\rb']],
])('%s', async (_title, chunks, expected) => {
  expect(await collectLines(chunks)).toEqual(expected);
});

it('truncates an oversized line and reads the next', async () => {
  const chunks = [...Array(50).fill('x'.repeat(65_536)), '\na\n'];
  expect(await collectLines(chunks)).toEqual(['x'.repeat(4000), 'a']);
});
