import i18n from '../i18n/i18n';

export interface Explanation {
  term: string;
  meaning: string;
}

const TALK_GROUP = /\bB[A-Z]{2}-\d{2}\b/i;
const ALARM_CONNECTION = /\b\d{2}-\d{2}-\d{3}\b/;

export function listAbbreviations(): readonly Explanation[] {
  return i18n.t('glossary.abbreviations', { returnObjects: true });
}

/** Explains the abbreviations and codes that occur in `rawText`. */
export function explainAbbreviations(rawText: string): Explanation[] {
  const words = rawText.toLowerCase().split(/[\s().,:/-]+/);
  const abbreviations = listAbbreviations().filter(({ term }) =>
    words.includes(term.toLowerCase()),
  );
  const explainCode = (pattern: RegExp, meaning: string): Explanation[] => {
    const match = pattern.exec(rawText);
    return match ? [{ term: match[0], meaning }] : [];
  };
  return [
    ...abbreviations,
    ...explainCode(TALK_GROUP, i18n.t('glossary.talkGroup')),
    ...explainCode(ALARM_CONNECTION, i18n.t('glossary.alarmConnection')),
  ];
}
