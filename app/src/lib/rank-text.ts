import type { TFunction } from 'i18next';
import type { Profile } from './api/profiles';

const EVENTS_FOR_A_RANK = 3;

/** Why a driver is unranked: "1 of 3 events in the last 24 months". */
export function eventsTowardsRank(t: TFunction, { eventsNeeded }: Profile['ranks']): string {
  return t('profile.ranks.towards', {
    part: EVENTS_FOR_A_RANK - eventsNeeded,
    whole: EVENTS_FOR_A_RANK,
  });
}
