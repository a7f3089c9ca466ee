import type { Ad } from '@torenwacht/common/ads';
import type {
  Incident,
  IncidentService,
  IncidentType,
} from '@torenwacht/common/incident';
import type { UnitCode } from '@torenwacht/common/units';
import type { FavoriteType } from '../types/favorite';
import type { IconName } from '../types/icon';

export const SERVICE_ICONS: Record<IncidentService, IconName> = {
  fire: 'fire-truck',
  ambulance: 'ambulance',
  police: 'police-badge',
  unknown: 'radio-tower',
};

/** Null selects the icon of the service. */
export const INCIDENT_TYPE_ICONS = {
  buildingFire: 'fire',
  chimneyFire: 'fireplace',
  containerFire: 'delete-variant',
  outdoorFire: 'campfire',
  wildfire: 'pine-tree-fire',
  vehicleFire: 'fire',
  automaticAlarm: 'alarm-light-outline',
  gasLeak: 'weather-windy',
  hazardousMaterials: 'biohazard',
  trafficAccident: 'car-emergency',
  accident: 'bandage',
  waterRescue: 'lifebuoy',
  medical: 'ambulance',
  resuscitation: 'heart-pulse',
  helicopter: 'helicopter',
  bridgeWarning: 'ambulance',
  animal: 'paw',
  lift: 'elevator-passenger-outline',
  stormDamage: 'weather-lightning-rainy',
  flooding: 'home-flood',
  assistance: null,
  relocation: 'swap-horizontal',
  other: null,
} satisfies Record<IncidentType, IconName | null>;

export const AD_ICON_NAMES: Record<Ad['icon'], IconName> = {
  smokeDetector: 'smoke-detector-variant',
  chimney: 'home-roof',
  extinguisher: 'fire-extinguisher',
  firstAid: 'medical-bag',
  traffic: 'car-side',
  water: 'waves',
  battery: 'battery-alert-variant-outline',
  phone: 'phone',
  store: 'storefront-outline',
};

export const FAVORITE_ICONS: Record<FavoriteType, IconName> = {
  places: 'map-marker-outline',
  stations: 'fire-station',
};

const VEHICLE_TYPE_ICONS = new Map<string, IconName>([
  ['Helikopter', 'helicopter'],
  ['Vaartuig', 'ferry'],
  ['Dienstvoertuig', 'car-hatchback'],
]);

export function getIncidentIcon({ incidentType, service }: Incident): IconName {
  return INCIDENT_TYPE_ICONS[incidentType] ?? SERVICE_ICONS[service];
}

export function getUnitIcon({ vehicleType, service }: UnitCode): IconName {
  return vehicleType === null
    ? 'bullhorn-outline'
    : (VEHICLE_TYPE_ICONS.get(vehicleType) ?? SERVICE_ICONS[service]);
}
