import type { Incident } from '@torenwacht/common/incident';
import { createUnitIndex } from '@torenwacht/common/units';
import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';
import { createTextMessage } from '../src/parser/textMessage';
import { parseIncident } from '../src/parser/parseIncident';

const bundledUnitIndex = createUnitIndex(BUNDLED_UNITS);

export function parseText(
  text: string,
  capcodes: string[] = [],
): Incident | null {
  return parseIncident(
    createTextMessage(text, capcodes, new Date('2026-01-10T20:50:00Z')),
    bundledUnitIndex,
  );
}
