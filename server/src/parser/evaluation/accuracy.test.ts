import { checkLabels, formatReport } from './accuracy';
import { parseLabelledFile } from './labelledFile';

function evaluateLabel(text: string, expected: object) {
  return formatReport(
    checkLabels(
      parseLabelledFile(JSON.stringify({ text, expected })),
      new Map(),
    ),
  );
}

describe('accuracy report', () => {
  it('scores only the fields that have labels', () => {
    expect(
      evaluateLabel('A1 Lijnbaan Leek', {
        included: true,
        streetContainsOneOf: ['N372', 'lijnbaan'],
      }),
    ).toEqual(['included: 1/1 (100.0%)', 'street: 1/1 (100.0%)']);
  });

  it('lists a mismatch with its line', () => {
    expect(evaluateLabel('A1 Leek', { included: true, priority: 2 })).toContain(
      'Line 1, priority: expected 2, received 1 for "A1 Leek"',
    );
  });

  it('counts the fields of a dropped message as incorrect', () => {
    expect(
      evaluateLabel('A1 Assen', { included: true, place: 'Assen' }),
    ).toContain('place: 0/1 (0.0%)');
  });

  it('counts a message that should have been dropped', () => {
    expect(evaluateLabel('A1 Leek', { included: false })).toContain(
      'excluded: 0/1 (0.0%)',
    );
  });
});
