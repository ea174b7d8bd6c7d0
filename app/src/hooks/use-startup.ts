import { useEffect, useState } from 'react';
import { afterPaint } from '~/lib/after-paint';
import { replaceDrawnPage, takeDrawnReplies } from '~/lib/drawn-page';
import { loadLater } from '~/lib/load-later';
import { dropOthersAddress } from '~/lib/nav/own-history';
import { keepAppForOffline } from '~/lib/open-offline';
import { watchConnection } from '~/lib/query/connection';
import { keepCacheStored, restoreCache } from '~/lib/query/stored-cache';
import { settleWithServer, watchDepartures } from '~/store/leaving';
// Modules load on first use, and these stores must have read the phone before then.
import '~/store/drafts';
import '~/store/link-request';
import '~/store/recent-drivers';
import '~/store/tools';
import { useSessionStore } from '~/store/session';

/** True once the session and the cache are read, so that the first screen opens with its figures. */
export function useStartup(): boolean {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void Promise.resolve(useSessionStore.persist.rehydrate())
      .then(dropOthersAddress)
      .then(restoreCache)
      .then(takeDrawnReplies)
      .then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (!restored) return;
    const stops = [replaceDrawnPage(), keepCacheStored(), watchDepartures(), watchConnection()];
    stops.push(
      // These are slow to start, and the first screen shows without them.
      afterPaint(() => {
        keepAppForOffline();
        void loadLater().then(({ notebook }) => stops.push(notebook.keepNotebookSynced()));
        void settleWithServer();
      }),
    );
    return () => stops.forEach(stop => stop());
  }, [restored]);

  return restored;
}
