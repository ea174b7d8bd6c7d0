import type { ReactElement } from 'react';
import { useAccountRefresh } from '~/hooks/use-account';
import { useUser } from '~/store/session';
import { Page } from '~/views/components/page';
import { SavedCopyBanner } from '~/views/components/query-state';
import { SignInGate } from '~/views/components/sign-in-gate';
import { DataCard } from './data-card';
import { DeleteAccount } from './delete-account';
import { SignOut } from './sign-out';
import { UnitsCard } from './units-card';
import { YouCard } from './you-card';

export function AccountScreen(): ReactElement {
  const user = useUser();
  const account = useAccountRefresh();
  return (
    <SignInGate reason="account">
      <SavedCopyBanner query={account} />
      {user && (
        <Page onRefresh={account.refetch}>
          <YouCard user={user} />
          <UnitsCard user={user} />
          <DataCard />
          <SignOut />
          <DeleteAccount />
        </Page>
      )}
    </SignInGate>
  );
}
