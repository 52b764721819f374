import type { WarningEvent } from '@/domain/warnings/warning';

interface AlertText {
  productCode: string;
  observation: string;
  hazard: string;
  impact: string;
  instruction: string;
}

/** Invented text and place names, hard-wrapped as the National Weather Service wraps its products. */
export const SAMPLE_TEXT_BY_EVENT: Record<WarningEvent, AlertText> = {
  'Tornado Warning': {
    productCode: 'TORDEV',
    observation: 'a severe thunderstorm capable of producing a\ntornado',
    hazard: 'Tornado and quarter size hail.',
    impact:
      'Anyone outside is in danger from airborne debris. Expect\n' +
      'mobile homes to be overturned, roofs to be torn open and trees\n' +
      'to fall across roads.',
    instruction:
      'TAKE COVER NOW! Go to a basement, or to a windowless room on the\n' +
      'ground floor of a solid building, and cover your head.\n\n' +
      'Leave vehicles and mobile homes for the nearest solid shelter. Do\n' +
      'not wait until you can see or hear the tornado.',
  },
  'Severe Thunderstorm Warning': {
    productCode: 'SVRDEV',
    observation: 'a severe thunderstorm with damaging wind and\nlarge hail',
    hazard: 'Wind gusts above 60 mph and large hail.',
    impact:
      'Hail will dent vehicles. Expect the wind to break\nbranches, lift shingles and bring down power lines.',
    instruction:
      'Go inside a solid building and keep away from windows until the\n' +
      'storm has passed. If you can hear thunder, lightning can reach you.',
  },
};

export const SAMPLE_AREA = 'Alder County; Linden County; Sumac County';

export function buildSampleDescription(event: WarningEvent, sentTime: string, endTime: string): string {
  const { productCode, observation, hazard, impact } = SAMPLE_TEXT_BY_EVENT[event];
  return `${productCode}

The National Weather Service in Fairmont has issued a

* ${event} for...
Eastern Alder County...
Central Linden County...
Southwestern Sumac County...

* Until ${endTime}.

* At ${sentTime}, ${observation} was located 6 miles southwest of Fairmont, moving
northeast at 35 mph.

HAZARD...${hazard}

SOURCE...Radar indicated.

IMPACT...${impact}

* Locations in its path include...
Fairmont, Millbrook, Cedar Landing, Pine Hollow and Lake Linden
State Park.`;
}
