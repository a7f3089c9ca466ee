import { incidentServiceSchema, PRIORITIES } from '@torenwacht/common/incident';
import * as v from 'valibot';
import { MAX_LINE_LENGTH } from '../../ingest/pagerMessage';
import { describeIssue } from '../../validation';

const labelledLineSchema = v.pipe(
  v.string(),
  v.parseJson(undefined, 'must be one JSON object on one line, in UTF-8'),
  v.object({
    text: v.pipe(
      v.string(),
      v.maxLength(
        MAX_LINE_LENGTH,
        `must have at most ${MAX_LINE_LENGTH} characters`,
      ),
    ),
    capcodes: v.optional(
      v.array(v.pipe(v.string(), v.regex(/^\d{7}$/, 'must have seven digits'))),
      [],
    ),
    // Strict, because a misspelled label would silently go unchecked.
    expected: v.strictObject({
      included: v.boolean(),
      service: v.optional(incidentServiceSchema),
      priority: v.nullish(v.picklist(PRIORITIES)),
      place: v.nullish(v.string()),
      streetContainsOneOf: v.optional(v.array(v.string())),
    }),
  }),
);

export type LabelledMessage = v.InferOutput<typeof labelledLineSchema> & {
  lineNumber: number;
};

/** Reads JSON Lines. Throws an error that names the first invalid line. */
export function parseLabelledFile(content: string): LabelledMessage[] {
  const messages = content.split(/\r\n?|\n/).flatMap((line, index) => {
    const lineNumber = index + 1;
    if (line.trim() === '') {
      return [];
    }
    const result = v.safeParse(labelledLineSchema, line.trim());
    if (!result.success) {
      throw new Error(
        `Line ${lineNumber}: ${describeIssue(result.issues[0], 'a record')}`,
      );
    }
    return [{ ...result.output, lineNumber }];
  });
  if (messages.length === 0) {
    throw new Error('The file contains no labelled messages');
  }
  return messages;
}
