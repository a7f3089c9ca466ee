export const TONES = ['station', 'fire', 'general', 'pager'] as const;

export type Tone = (typeof TONES)[number];

/** Returns the name of the Android raw resource, without an extension. */
export function getToneResourceName(tone: Tone): string {
  return `tone_${tone}`;
}

export function getToneFileName(tone: Tone): string {
  return `${getToneResourceName(tone)}.wav`;
}
