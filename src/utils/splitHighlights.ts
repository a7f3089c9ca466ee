import { foldCharacters } from '@torenwacht/common/text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into the runs that do and do not match the normalized `terms`. */
export function splitHighlights(text: string, terms: string[]): TextSegment[] {
  // In NFC an accented Latin letter is one code unit, so folding keeps indexes.
  const composedText = text.normalize('NFC');
  const foldedText = foldCharacters(composedText);
  const matchFlags = new Array<boolean>(composedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      matchFlags.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  matchFlags.forEach((isMatch, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += composedText.charAt(index);
    } else {
      segments.push({ text: composedText.charAt(index), isMatch });
    }
  });
  return segments;
}
