import * as v from 'valibot';

const MAX_DESCRIPTION_LENGTH = 300;

/** Accepts the decimal text of an integer from `min` to `max`. */
export function createIntegerSchema(
  min: number,
  max: number,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.check(
      text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      ({ input }) =>
        `must be an integer between ${min} and ${max}, received ${input}`,
    ),
    v.transform(Number),
  );
}

/** Returns one line that starts with the path of the field, or `rootName`. */
export function describeIssue(
  issue: v.BaseIssue<unknown>,
  rootName: string,
): string {
  const name = v.getDotPath(issue) ?? rootName;
  if (issue.input === undefined) {
    return `${name} is required`;
  }
  const separator = issue.message.startsWith('must ') ? ' ' : ': ';
  return `${name}${separator}${issue.message}`.slice(0, MAX_DESCRIPTION_LENGTH);
}
