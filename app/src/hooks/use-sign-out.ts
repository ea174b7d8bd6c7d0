import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { client } from '~/lib/api/client';
import { removeDataFile } from '~/lib/data-file';
import { forgetDrafts } from '~/store/drafts';
import { forgetNotebook, leaveNotebook } from '~/store/notebook';
import { forgetRecentDrivers } from '~/store/recent-drivers';
import { endSession, type User, useSessionStore } from '~/store/session';

/** Ends the session on this device, and starts every screen afresh. */
function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    endSession();
    forgetRecentDrivers();
    removeDataFile();
  };
}

/** Works with no signal too: the server is told if it can be, and not waited for. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const leave = useLeave();
  return useMutation({
    async mutationFn() {
      const headers = { Authorization: `Bearer ${useSessionStore.getState().token}` };
      await leaveNotebook();
      leave();
      client.POST('/auth/logout', { headers }).catch(() => {});
    },
  });
}

export function useDeleteAccount(user: User): UseMutationResult<void, Error, void> {
  const leave = useLeave();
  return useMutation({
    async mutationFn() {
      await client.DELETE('/account');
      leave();
      forgetDrafts(user);
      await forgetNotebook(user);
    },
  });
}
