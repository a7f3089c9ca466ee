import type { Incident } from '@torenwacht/common/incident';
import { normalizeText } from '@torenwacht/common/text';
import type { UnitIndex } from '@torenwacht/common/units';
import { parseIncident } from '../parseIncident';
import { createTextMessage } from '../textMessage';
import type { LabelledMessage } from './labelledFile';

const EXACT_FIELDS = ['service', 'priority', 'place'] as const;
const METRICS = ['included', 'excluded', ...EXACT_FIELDS, 'street'] as const;

export interface LabelCheck {
  metric: (typeof METRICS)[number];
  message: LabelledMessage;
  expected: unknown;
  actual: unknown;
  isCorrect: boolean;
}

function checkInclusion(
  message: LabelledMessage,
  incident: Incident | null,
): LabelCheck {
  const expected = message.expected.included ? 'included' : 'excluded';
  const actual = incident ? 'included' : 'excluded';
  return {
    metric: expected,
    message,
    expected,
    actual,
    isCorrect: actual === expected,
  };
}

function checkExactFields(
  message: LabelledMessage,
  incident: Incident | null,
): LabelCheck[] {
  return EXACT_FIELDS.map(metric => {
    const expected = message.expected[metric];
    const actual = incident?.[metric] ?? null;
    return {
      metric,
      message,
      expected,
      actual,
      isCorrect: actual === expected,
    };
  });
}

function checkStreet(
  message: LabelledMessage,
  incident: Incident | null,
): LabelCheck {
  const expected = message.expected.streetContainsOneOf;
  const actual = incident?.street ?? null;
  const isCorrect = (expected ?? []).some(part =>
    normalizeText(actual ?? '').includes(normalizeText(part)),
  );
  return { metric: 'street', message, expected, actual, isCorrect };
}

/** Parses each message and compares the fields that it has labels for. */
export function checkLabels(
  messages: LabelledMessage[],
  unitIndex: UnitIndex,
): LabelCheck[] {
  return messages.flatMap(message => {
    const incident = parseIncident(
      createTextMessage(message.text, message.capcodes, new Date()),
      unitIndex,
    );
    return [
      checkInclusion(message, incident),
      ...checkExactFields(message, incident),
      checkStreet(message, incident),
    ].filter(({ expected }) => expected !== undefined);
  });
}

function formatMismatch({
  metric,
  message,
  expected,
  actual,
}: LabelCheck): string {
  const [expectedJson, actualJson, textJson] = [
    expected,
    actual,
    message.text,
  ].map(value => JSON.stringify(value));
  return `Line ${message.lineNumber}, ${metric}: expected ${expectedJson}, received ${actualJson} for ${textJson}`;
}

/** Returns one line per mismatch, then one per metric that has labels. */
export function formatReport(checks: LabelCheck[]): string[] {
  const scoreLines = METRICS.flatMap(metric => {
    const metricChecks = checks.filter(check => check.metric === metric);
    const correctCount = metricChecks.filter(check => check.isCorrect).length;
    // Rounded down, so that only a perfect score reads 100.0%.
    const percentage =
      Math.floor((1000 * correctCount) / metricChecks.length) / 10;
    return metricChecks.length > 0
      ? [
          `${metric}: ${correctCount}/${metricChecks.length} (${percentage.toFixed(1)}%)`,
        ]
      : [];
  });
  return [
    ...checks.filter(check => !check.isCorrect).map(formatMismatch),
    ...scoreLines,
  ];
}
