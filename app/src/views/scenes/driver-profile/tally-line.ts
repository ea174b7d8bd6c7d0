import type { TFunction } from 'i18next';
import { joinFacts } from '~/lib/format';

/** "8 events · 2 wins · 5 trophies", without what is nil. */
export function tallyLine(t: TFunction, { events = 0, classWins = 0, trophies = 0 }): string {
  return joinFacts([
    events > 0 && t('profile.count.events', { count: events }),
    classWins > 0 && t('profile.count.wins', { count: classWins }),
    trophies > 0 && t('profile.count.trophies', { count: trophies }),
  ]);
}
