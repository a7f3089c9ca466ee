import { BUNDLED_UNITS } from '@torenwacht/common/unitTable';

const bundledCapcodes = new Set(BUNDLED_UNITS.map(({ capcode }) => capcode));

export function isBundledCapcode(capcode: string): boolean {
  return bundledCapcodes.has(capcode);
}
