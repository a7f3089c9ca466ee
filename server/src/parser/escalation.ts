import type { EscalationLevel } from '@torenwacht/common/incident';
import { createPhraseIndex, listPhrases } from './phraseIndex';
import type { Token } from './tokens';
import { SCALE_KINDS, SCALE_SIZES } from './vocabulary/keywords';

const GRIP_LEVELS = [1, 2, 3, 4, 5];

const scaleIndex = createPhraseIndex(
  SCALE_SIZES.flatMap(([size, level]) =>
    SCALE_KINDS.map(kind => [`${size} ${kind}`, level] as const),
  ),
);
const gripIndex = createPhraseIndex(
  GRIP_LEVELS.map(level => [`grip ${level}`, level] as const),
);

export function parseEscalationLevel(tokens: Token[]): EscalationLevel | null {
  return listPhrases(scaleIndex, tokens)[0]?.value ?? null;
}

export function parseGripLevel(tokens: Token[]): number | null {
  return listPhrases(gripIndex, tokens)[0]?.value ?? null;
}
