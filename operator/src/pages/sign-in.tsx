import type { ReactNode } from 'react';
import { navigate } from 'wouter/use-browser-location';
import { client, Refusal } from '../api/client';
import { useSession } from '../api/session';
import { Field, Form, typed } from '../parts/form';
import { Failure } from '../parts/notice';
import { Page } from '../parts/page';

/** An invitation's secret, from its link. */
export function secretIn(link: string): string | undefined {
  return /#invite=([\w-]+)/.exec(link)?.[1];
}

async function redeem(secret: string): Promise<void> {
  const { data } = await client.POST('/auth/invitation/redeem', { body: { secret } });
  useSession.setState({ token: data!.token, ended: false });
}

async function signIn(text: string): Promise<void> {
  const secret = secretIn(text);
  if (secret) return redeem(secret);
  const unknown = new Error("That is neither an invitation link nor an operator's token.");
  if (!/^[!-~]+$/.test(text)) throw unknown;
  await client
    .GET('/operator/me', { headers: { Authorization: `Bearer ${text}` } })
    .catch(error => {
      throw error instanceof Refusal && error.status < 429 ? unknown : error;
    });
  useSession.setState({ token: text, ended: false });
}

function leaveInvitation(): void {
  navigate('/operator/', { replace: true });
}

/** The link is spent by a press, not by opening it, because mail scanners open links. */
export function InvitationPage({ secret }: { secret: string }): ReactNode {
  const isSignedIn = useSession(({ token }) => !!token);
  return (
    <Page title="You are invited to publish results">
      <div className="card narrow">
        <Form label="Accept the invitation" onSend={() => redeem(secret).then(leaveInvitation)}>
          <p>
            The link works once, and signs this browser in. Accept it on the computer that has your
            result files.
          </p>
        </Form>
        {isSignedIn && (
          <p>
            This browser is signed in already.{' '}
            <button type="button" className="link" onClick={leaveInvitation}>
              Go on without the invitation
            </button>
          </p>
        )}
      </div>
    </Page>
  );
}

export function SignInPage(): ReactNode {
  const ended = useSession(session => session.ended);
  return (
    <Page title="Sign in">
      <div className="card narrow">
        <Failure>{ended && 'This browser no longer has access.'}</Failure>
        <p>
          These pages are for the volunteers who publish results. To get in, ask whoever runs this
          site for an invitation link.
        </p>
        <Form label="Sign in" onSend={form => signIn(typed(form, 'key'))}>
          <Field
            label="Invitation link or token"
            name="key"
            type="password"
            required
            hint="If you run this site, make a link with: autocross operators invite"
          />
        </Form>
      </div>
    </Page>
  );
}
