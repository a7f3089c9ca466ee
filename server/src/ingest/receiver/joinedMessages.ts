import type { Database } from '../../database/database';
import type { SourceMessage } from '../pagerMessage';
import {
  insertParts,
  listCandidateParts,
  type StoredPart,
} from './messagePartQueries';
import {
  type JoinedMessage,
  joinMessageParts,
  type MessagePart,
  PART_TIMEOUT_MS,
} from './messageParts';

interface JoinedMessages {
  messages: SourceMessage[];
  /** To be marked as joined once `messages` are committed. */
  parts: StoredPart[];
}

function flattenMessages(joined: JoinedMessage<StoredPart>[]): JoinedMessages {
  return {
    messages: joined.map(({ message }) => message).filter(({ text }) => text),
    parts: joined.flatMap(({ parts }) => parts),
  };
}

/**
 * Joins `newParts` with the parts of other requests. `current` holds the
 * messages that `newParts` finish. `abandoned` holds those of earlier requests
 * that timed out, mostly because a fragment was lost on the air.
 *
 * The parts are committed before they are listed, so of two concurrent requests
 * at least one sees the parts of both, also in different server processes.
 */
export async function collectJoinedMessages(
  database: Database,
  newParts: MessagePart[],
  newestLineMs: number,
): Promise<{ current: JoinedMessages; abandoned: JoinedMessages }> {
  const newLineHashes = await insertParts(database, newParts);
  const candidateParts = await listCandidateParts(database);
  const joined = joinMessageParts(candidateParts, newestLineMs).filter(
    ({ parts }) => parts.some(part => !part.isJoined),
  );

  const current: JoinedMessage<StoredPart>[] = [];
  const abandoned: JoinedMessage<StoredPart>[] = [];
  for (const item of joined) {
    const ageMs = newestLineMs - item.message.dispatchedAt.getTime();
    if (item.parts.some(({ lineHash }) => newLineHashes.has(lineHash))) {
      current.push(item);
    } else if (ageMs > PART_TIMEOUT_MS) {
      abandoned.push(item);
    }
  }
  return {
    current: flattenMessages(current),
    abandoned: flattenMessages(abandoned),
  };
}
