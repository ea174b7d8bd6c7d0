import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { client } from '~/lib/api/client';
import { saveDataFile } from '~/lib/data-file';
import { queryClient } from '~/lib/query/query-client';
import { type Units, updateUser, type User, useUser } from '~/store/session';
import { type Action, useAction } from './use-action';

const queryKey = ['get', '/me'];

/** Keeps the stored user up with changes made on other devices, and the session alive. */
export function useAccountRefresh(): UseQueryResult<User> {
  return useQuery({
    queryKey,
    enabled: useUser() !== null,
    async queryFn({ signal }) {
      const user = (await client.GET('/me', { signal })).data!;
      if (!signal.aborted) updateUser(user);
      return user;
    },
  });
}

function accountChange<Change>(
  send: (change: Change) => Promise<{ data?: User }>,
): UseMutationOptions<User, Error, Change> {
  return {
    // One at a time, so that the last tap wins.
    scope: { id: 'account' },
    gcTime: 0,
    async mutationFn(change) {
      const user = (await send(change)).data!;
      // A read that began before the change would undo it.
      await queryClient.cancelQueries({ queryKey });
      updateUser(user);
      return user;
    },
  };
}

export function useSetUnits(): UseMutationResult<User, Error, Partial<Units>> {
  return useMutation(accountChange(body => client.PATCH('/me', { body })));
}

type NewPassword = { password: string; currentPassword?: string };

export function useSetPassword(): Action<User, NewPassword> {
  return useAction(accountChange(body => client.PUT('/me/password', { body })));
}

/** Links a driver to the account, or with null unlinks. */
export function useClaimDriver(): Action<User, string | null> {
  return useAction(
    accountChange(async driverId => {
      const reply = await client.PUT('/me/driver', { body: { driverId } });
      // Gaps to rivals and names in standings are all reckoned from the claimed driver.
      void queryClient.invalidateQueries({
        predicate: query => /^\/(me\/|contests)/.test(String(query.queryKey[1])),
      });
      return reply;
    }),
  );
}

export function useDownloadData(): Action<void, void> {
  return useAction({
    async mutationFn() {
      const { data } = await client.GET('/me/data');
      await saveDataFile(JSON.stringify(data, null, 2));
    },
  });
}
