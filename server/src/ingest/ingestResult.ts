import * as v from 'valibot';

function createCountSchema(description: string): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.description(description));
}

/** The response of POST /ingest. */
export const ingestResultSchema = v.object({
  messageCount: createCountSchema('Complete messages, for any province.'),
  storedCount: createCountSchema('Messages that became a new incident.'),
  mergedCount: createCountSchema(
    'Messages that added capcodes to an incident.',
  ),
  duplicateCount: createCountSchema('Messages that were already stored.'),
  ignoredLineCount: createCountSchema('Valid lines that hold no message.'),
  rejectedLineCount: createCountSchema('Malformed lines, which are skipped.'),
  rejections: v.pipe(
    v.array(
      v.object({
        lineNumber: v.number(),
        code: v.string(),
        reason: v.string(),
      }),
    ),
    v.description('The first 100 rejected lines.'),
  ),
});

export type IngestResult = v.InferOutput<typeof ingestResultSchema>;
