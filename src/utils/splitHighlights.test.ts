import { splitHighlights } from './splitHighlights';

it.each([
  ['Appingedam', ['apping'], '[Apping]edam'],
  ['Brand in café', ['cafe', 'brand'], '[Brand] in [café]'],
  ['Cafe\u0301 Oost', ['oost'], 'Café [Oost]'],
  ['Brand, nabrand', ['brand'], '[Brand], na[brand]'],
  ['Winsum', ['win', 'insu'], '[Winsu]m'],
  ['’t Zandt', ["'t"], '[’t] Zandt'],
  ['BR (auto)', ['(auto'], 'BR [(auto])'],
  ['Winsum', ['leek'], 'Winsum'],
])('marks "%s" with %j as "%s"', (text, terms, expectedText) => {
  const markedText = splitHighlights(text, terms)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');

  expect(markedText).toBe(expectedText);
});
