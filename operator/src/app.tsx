import { joinFacts } from '@autocross/rules/words';
import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Link, Route, Switch, useLocation } from 'wouter';
import { useLocationProperty } from 'wouter/use-browser-location';
import { api } from './api/client';
import { Me, useMe } from './api/me';
import { useSession } from './api/session';
import { BackupPage } from './pages/backup-page';
import { ContestsPage } from './pages/contests-page';
import { DriverPage } from './pages/drivers/driver-page';
import { FindDriverPage, ReviewPage, RulingsPage } from './pages/drivers/drivers-page';
import { EventPage } from './pages/events/event-page';
import { DeletedEventsPage, EventsPage } from './pages/events/events-page';
import { ImportPage } from './pages/import/import-page';
import { IndexPage } from './pages/index-page';
import { MyPage } from './pages/operators/my-page';
import { OperatorsPage } from './pages/operators/operators-page';
import { ReportsPage, ReportsTab } from './pages/reports/reports-page';
import { InvitationPage, secretIn, SignInPage } from './pages/sign-in';
import { Loaded } from './parts/loaded';
import { Failure, Notice } from './parts/notice';
import { Page } from './parts/page';

interface Place {
  path: string;
  page: ComponentType;
  /** Its name in the header, if it is there. */
  tab?: ReactNode;
  ownersOnly?: boolean;
}

const PLACES: Place[] = [
  { path: '/', page: ImportPage, tab: 'Import' },
  { path: '/events', page: EventsPage, tab: 'Events' },
  { path: '/events/deleted', page: DeletedEventsPage },
  { path: '/events/:id/:part?', page: EventPage },
  { path: '/drivers', page: ReviewPage, tab: 'Drivers' },
  { path: '/drivers/find', page: FindDriverPage },
  { path: '/drivers/rulings', page: RulingsPage },
  { path: '/drivers/:id', page: DriverPage },
  { path: '/reports', page: ReportsPage, tab: <ReportsTab /> },
  { path: '/reports/settled', page: ReportsPage },
  { path: '/contests', page: ContestsPage, tab: 'Contests' },
  { path: '/index', page: IndexPage, tab: 'Index tables', ownersOnly: true },
  { path: '/backup', page: BackupPage, tab: 'Backup', ownersOnly: true },
  { path: '/operators', page: OperatorsPage, tab: 'Operators', ownersOnly: true },
  { path: '/me', page: MyPage },
];

function usePlaces(): Place[] {
  const { club } = useMe();
  return PLACES.filter(({ ownersOnly }) => !ownersOnly || club === null);
}

function Navigation(): ReactNode {
  const [location] = useLocation();
  const { name, club } = useMe();
  const here = `/${location.split('/')[1]}`;
  return (
    <>
      <nav aria-label="Pages">
        {usePlaces().map(
          ({ path, tab }) =>
            tab && (
              <Link key={path} href={path} aria-current={path === here ? 'page' : undefined}>
                {tab}
              </Link>
            ),
        )}
      </nav>
      <Link href="/me" className="me" aria-current={here === '/me' ? 'page' : undefined}>
        {joinFacts([name, club])}
      </Link>
    </>
  );
}

function Places(): ReactNode {
  return (
    <Switch>
      {usePlaces().map(({ path, page }) => (
        <Route key={path} path={path} component={page} />
      ))}
      <Page title="No such page">
        <p>
          There is nothing for you at this address. <Link href="/">Go to Import</Link>.
        </p>
      </Page>
    </Switch>
  );
}

export function App(): ReactNode {
  const [location] = useLocation();
  const token = useSession(session => session.token);
  const secret = secretIn(useLocationProperty(() => window.location.hash));
  const isIn = !!token && !secret;
  const me = api.useQuery('get', '/operator/me', {}, { enabled: isIn });
  const server = api.useQuery('get', '/server');
  return (
    <Me value={me.data ?? null}>
      <header>
        <a className="brand" href="/">
          Autocross Results
        </a>
        {isIn && me.data && <Navigation />}
      </header>
      <main>
        {server.data?.demo && (
          <p className="card marked">This is the demo. Its results are fictional.</p>
        )}
        <ErrorBoundary
          key={location}
          fallback={<Failure>This page failed. Reload it to try again.</Failure>}
        >
          {secret && <InvitationPage secret={secret} />}
          {!secret && !token && <SignInPage />}
          {isIn && (me.data ? <Places /> : <Loaded query={me}>{() => null}</Loaded>)}
        </ErrorBoundary>
      </main>
      <Notice />
    </Me>
  );
}
