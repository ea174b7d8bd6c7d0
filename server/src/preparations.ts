import type { Preparation } from './archive/archive-builder';
import { type Clock, todayOn } from './clock';
import { prepareDrivers } from './drivers/search/search-drivers';
import { prepareEventSearch } from './events/find-events';

/** What is worked out from each new archive before a reader sees it, so that none waits for it. */
export function preparations(clock: Clock): Preparation[] {
  return [prepareEventSearch, archive => prepareDrivers(archive, todayOn(clock))];
}
