import type { ComponentType, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Link, Route, Switch, useLocation } from 'wouter';
import { useLocationProperty } from 'wouter/use-browser-location';
import { api, client } from './api/client';
import { Me, useMe } from './api/me';
import { useSession } from './api/session';
import { dotted } from './lib/words';
import { ImportPage } from './pages/import/import-page';
import { InvitationPage, secretIn, SignInPage } from './pages/sign-in';
import { ConfirmButton } from './parts/action-button';
import { Loaded } from './parts/loaded';
import { Failure, Notice } from './parts/notice';
import { Page } from './parts/page';

interface Place {
  path: string;
  page: ComponentType;
  /** Its name in the header, if it is there. */
  tab?: string;
  ownersOnly?: boolean;
}

const PLACES: Place[] = [{ path: '/', page: ImportPage, tab: 'Import' }];

function usePlaces(): Place[] {
  const { club } = useMe();
  return PLACES.filter(({ ownersOnly }) => !ownersOnly || club === null);
}

async function signOut(): Promise<void> {
  await client.DELETE('/operator/me/token');
  useSession.setState({ token: null, ended: false });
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
      <span className="me">{dotted(name, club)}</span>
      <ConfirmButton
        label="Sign out"
        look="link"
        question="Sign out of this browser?"
        onPress={signOut}
      >
        To get back in, you will need a new invitation link.
      </ConfirmButton>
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
