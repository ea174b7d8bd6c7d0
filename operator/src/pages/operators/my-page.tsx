import type { ReactNode } from 'react';
import { client } from '../../api/client';
import { useMe } from '../../api/me';
import { useSession } from '../../api/session';
import { ConfirmButton } from '../../parts/action-button';
import { Changes } from '../../parts/changes';
import { Page, Section } from '../../parts/page';
import { InviteButton } from './invite-button';

async function signOut(): Promise<void> {
  await client.DELETE('/operator/me/token');
  useSession.setState({ token: null, ended: false });
}

export function MyPage(): ReactNode {
  const { id, name, club } = useMe();
  const actions = (
    <>
      {id !== null && (
        <InviteButton
          label="Sign in on another computer"
          title="A link for another computer"
          invite={() => client.POST('/operator/me/invitations')}
        >
          <p>
            Open the link there. To send live results from a timing laptop, give the link to{' '}
            <code>autocross operators join</code> instead.
          </p>
        </InviteButton>
      )}
      <ConfirmButton label="Sign out" question="Sign out of this browser?" onPress={signOut}>
        To get back in, you will need {id === null ? 'the token' : 'a new invitation link'}.
      </ConfirmButton>
    </>
  );
  return (
    <Page title={name} actions={actions}>
      <p>
        {club
          ? `You may publish and correct the events of ${club}.`
          : 'You are an owner, and may change everything.'}
      </p>
      {club && (
        <Section title="Who changed what">
          <Changes />
        </Section>
      )}
    </Page>
  );
}
