import type { MapStyleElement } from 'react-native-maps';

import { mapColors } from '@/components/theme';

const HIDDEN = [{ visibility: 'off' }];

/** Coasts, borders, roads and place names, all dim enough that the strikes are the subject. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: mapColors.border }] },
  { featureType: 'administrative.land_parcel', stylers: HIDDEN },
  { featureType: 'poi', stylers: HIDDEN },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.minorLine }] },
  { featureType: 'road.highway', elementType: 'labels', stylers: HIDDEN },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
  { featureType: 'water', elementType: 'labels', stylers: HIDDEN },
];
