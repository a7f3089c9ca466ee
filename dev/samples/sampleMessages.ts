import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

// Invented incidents in the real message forms. In the CSV files, the columns
// after `text` hold the intended reading, which sampleMessages.test.ts checks.

export interface SampleMessage {
  capcodes: string[];
  text: string;
}

export interface HistoricalSample extends SampleMessage {
  ageMinutes: number;
}

type SampleColumn =
  | 'ageMinutes'
  | 'capcodes'
  | 'text'
  | 'service'
  | 'messageType'
  | 'readableText'
  | 'place'
  | 'street';
type SampleRow = Record<SampleColumn, string>;

export function readSampleRows(fileName: string): SampleRow[] {
  return parse(readFileSync(path.join(__dirname, fileName)), {
    columns: true,
    delimiter: ';',
  });
}

function createSampleMessage({ capcodes, text }: SampleRow): SampleMessage {
  return { capcodes: capcodes.split(' '), text };
}

/** Two days of messages, oldest first. */
export const SAMPLE_HISTORY: HistoricalSample[] = readSampleRows(
  'history.csv',
).map(row => ({
  ...createSampleMessage(row),
  ageMinutes: Number(row.ageMinutes),
}));

/** To send in this order: an escalation follows its first alarm. */
export const LIVE_SAMPLES: SampleMessage[] =
  readSampleRows('live.csv').map(createSampleMessage);
