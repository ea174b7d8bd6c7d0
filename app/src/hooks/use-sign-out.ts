import { client } from '~/lib/api/client';
import { syncBeforeLeaving } from '~/store/notebook';
import { endSession } from '~/store/session';
import { type Action, useAction } from './use-action';

/** Works with no signal too: the server is told when it can be, and not waited for. */
export function useSignOut(): Action<void, void> {
  return useAction({
    async mutationFn() {
      await syncBeforeLeaving();
      endSession('signed out');
    },
  });
}

export function useDeleteAccount(): Action<void, void> {
  return useAction({
    async mutationFn() {
      await client.DELETE('/account');
      endSession('deleted');
    },
  });
}
