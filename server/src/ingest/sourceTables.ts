import type { Generated } from 'kysely';
import type { MessageSource } from './pagerMessage';
import type { MessagePart } from './receiver/messageParts';

export interface SourceTables {
  sourceStatuses: { source: MessageSource; lastMessageAt: Date };
  messageParts: MessagePart & {
    id: Generated<string>;
    lineHash: string;
    isJoined: Generated<boolean>;
  };
  clampedTimes: { sourceTime: Date; textHash: string; dispatchedAt: Date };
}
