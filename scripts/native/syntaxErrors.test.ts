import { findSyntaxErrorLines } from './syntaxErrors';

it.each([
  ['kotlin', 'fun run() {\n  start(1)\n}\n'],
  ['swift', 'func run() {\n  start(1)\n}\n'],
])('accepts valid %s', (language, source) => {
  expect(findSyntaxErrorLines(language, source)).toEqual([]);
});

it.each([
  ['a missing parenthesis', 'kotlin', 'fun run() {\n  start(1\n}\n'],
  ['a missing brace', 'kotlin', 'fun run() {\n  start(1)\n'],
  ['a missing parenthesis', 'swift', 'func run() {\n  start(1\n}\n'],
  ['an extra brace', 'swift', 'func run() {\n  start(1)\n}}\n'],
])('reports %s in %s', (_, language, source) => {
  expect(findSyntaxErrorLines(language, source)).not.toEqual([]);
});
