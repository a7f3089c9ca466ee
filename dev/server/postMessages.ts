import { splitIntoChunks } from '../../server/src/splitIntoChunks';
import { DEV_INGEST_TOKEN } from '../credentials';
import {
  formatReceiverLine,
  type ReceiverLineFields,
} from '../receiver/formatReceiverLine';

/** Keeps a request with lines of the maximum length under the body limit. */
const LINES_PER_REQUEST = 400;

/** Posts `messages` to POST /ingest as receiver lines. */
export async function postMessages(
  apiUrl: string,
  messages: ReceiverLineFields[],
  ingestToken = DEV_INGEST_TOKEN,
): Promise<void> {
  for (const chunk of splitIntoChunks(messages, LINES_PER_REQUEST)) {
    const response = await fetch(`${apiUrl}/ingest`, {
      method: 'POST',
      headers: { authorization: `Bearer ${ingestToken}` },
      body: chunk.map(formatReceiverLine).join('\n'),
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(
        `POST /ingest answered ${response.status}: ${responseText}`,
      );
    }
  }
}
