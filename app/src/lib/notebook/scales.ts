import { PRESSURE_SCALES, type Scales, TEMP_SCALES } from '@autocross/rules/units';
import type { Units } from '~/store/session';

export function scalesOf({ pressureUnit, tempUnit }: Units): Scales {
  return { pressure: PRESSURE_SCALES[pressureUnit], temperature: TEMP_SCALES[tempUnit] };
}
