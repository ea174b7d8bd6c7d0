type Later = typeof import('~/later');

const RETRY_MS = 2000;

let loaded: Later | undefined;
let loading: Promise<Later> | undefined;

export const loadedLater = (): Later | undefined => loaded;

/** Waits out a lost connection. */
export function loadLater(): Promise<Later> {
  return (loading ??= import('~/later').then(
    later => (loaded = later),
    async () => {
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
      loading = undefined;
      return loadLater();
    },
  ));
}
