import type { EventStatus } from '@autocross/rules/event';
import { outOf, placeTaken } from '@autocross/rules/finish';
import type { TFunction } from 'i18next';
import type { Result } from './api/events';
import { formatOrdinal } from './format';

type Finish = Pick<Result, 'status' | 'position'> & { fieldSize?: number };

/** "3rd of 7", or why there is no place. */
export function finishText(t: TFunction, finish: Finish, eventStatus: EventStatus): string {
  const { status, fieldSize = 0 } = finish;
  const place = placeTaken(finish);
  if (place !== null) {
    const of = outOf({ ...finish, fieldSize });
    return of ? t('result.placeOf', { place: formatOrdinal(place), of }) : formatOrdinal(place);
  }
  // Until the event ends, a driver with no time may still get one.
  const isWaiting = eventStatus !== 'final' && (status === 'dns' || status === 'dnf');
  return isWaiting ? t(`result.waiting.${eventStatus}`) : t(`result.status.${status}`);
}
