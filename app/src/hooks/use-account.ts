import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { client } from '~/lib/api/client';
import { saveDataFile } from '~/lib/data-file';
import { queryClient } from '~/lib/query/query-client';
import { type Units, updateUser, type User, useUser } from '~/store/session';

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

function useAccountChange<Change>(
  send: (change: Change) => Promise<{ data?: User }>,
): UseMutationResult<User, Error, Change> {
  return useMutation({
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
  });
}

export function useSetUnits(): UseMutationResult<User, Error, Partial<Units>> {
  return useAccountChange(body => client.PATCH('/me', { body }));
}

type NewPassword = { password: string; currentPassword?: string };

export function useSetPassword(): UseMutationResult<User, Error, NewPassword> {
  return useAccountChange(body => client.PUT('/me/password', { body }));
}

/** Links a driver to the account, or with null unlinks. */
export function useClaimDriver(): UseMutationResult<User, Error, string | null> {
  return useAccountChange(async driverId => {
    const reply = await client.PUT('/me/driver', { body: { driverId } });
    // Gaps to rivals and names in standings are all reckoned from the claimed driver.
    void queryClient.invalidateQueries({
      predicate: query => /^\/(me\/|contests)/.test(String(query.queryKey[1])),
    });
    return reply;
  });
}

export function useDownloadData(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const { data } = await client.GET('/me/data');
      await saveDataFile(JSON.stringify(data, null, 2));
    },
  });
}
