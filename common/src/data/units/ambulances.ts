import type { UnitGroup } from './unitGroup';

const AMBULANCES_BY_STATION: Record<string, string> = {
  Appingedam: '01-172 01-173 01-174',
  'Groningen Noord': '01-144 01-145 01-146 01-147',
  'Groningen Zuid':
    '01-117 01-120 01-122 01-123 01-124 01-125 01-126 01-127 01-128 01-129 01-130 01-201 01-203 01-206 01-208 01-209 01-210 01-211 01-212',
  'Hoogezand-Sappemeer': '01-171 01-181 01-183',
  Leens: '01-141',
  Niebert: '01-161 01-162 01-207',
  Noordhorn: '01-142',
  Stadskanaal: '01-151 01-155 01-156 01-157',
  'Ter Apel': '01-152',
  Uithuizen: '01-179',
  Veendam: '01-131 01-132 01-133 01-134',
  Vlagtwedde: '01-118',
  Winschoten:
    '01-111 01-112 01-113 01-114 01-115 01-116 01-119 01-202 01-204 01-205',
  Winsum: '01-121',
};

export const AMBULANCE_GROUPS: UnitGroup[] = Object.entries(
  AMBULANCES_BY_STATION,
).map(([station, codes]) => ({
  station,
  service: 'ambulance',
  units: { Ambulance: codes },
}));
