import * as v from 'valibot';
import { createListSchema } from './createListSchema';

const schema = createListSchema(v.number());

it.each([
  [[], []],
  [
    [1, 'two', 3],
    [1, 3],
  ],
])('parses %j as %j', (input, expectedOutput) => {
  expect(v.parse(schema, input)).toEqual(expectedOutput);
});

it.each([[['one']], [null], [{}]])('rejects %j', input => {
  expect(v.safeParse(schema, input).success).toBe(false);
});
