import type { ReactElement } from 'react';
import { useDriverProfile } from '~/hooks/use-driver-profile';
import { usePainted } from '~/hooks/use-painted';
import { refreshReplies } from '~/lib/query/revision';
import { Card } from '~/views/components/card';
import { Page } from '~/views/components/page';
import { QueryState } from '~/views/components/query-state';
import { ListSkeleton } from '~/views/components/skeleton';
import { CareerCard } from './career-card';
import { ContestsCard } from './contests-card';
import { LatestCard } from './latest-card';
import { RankCard } from './rank-card';
import { RivalsCard } from './rivals-card';
import { UnclaimedHome } from './unclaimed-home';

export function DriverHome({ driverId }: { driverId: string }): ReactElement {
  const profile = useDriverProfile(driverId);
  // The rank goes on screen first, and the other cards a frame later.
  const isPainted = usePainted();
  const skeleton = (
    <Page>
      <Card>
        <ListSkeleton rows={3} />
      </Card>
      <Card>
        <ListSkeleton rows={3} />
      </Card>
    </Page>
  );

  return (
    <QueryState query={profile} skeleton={skeleton} notFound={<UnclaimedHome gone />}>
      {driver => (
        <Page onRefresh={refreshReplies}>
          <RankCard driver={driver} />
          {isPainted && (
            <>
              <CareerCard driver={driver} />
              <RivalsCard />
              <ContestsCard />
              <LatestCard driver={driver} />
            </>
          )}
        </Page>
      )}
    </QueryState>
  );
}
