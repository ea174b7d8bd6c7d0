import { type ReactNode, use, useState } from 'react';
import type { Invitation } from '../../api/types';
import { moment } from '../../lib/words';
import { type ButtonProps, CloseDialog, DialogButton } from '../../parts/dialog';
import { Field, Form } from '../../parts/form';

interface Props {
  invite: (form: FormData) => Promise<{ data?: Invitation }>;
  children: ReactNode;
}

function InvitationLink({ operator, link, expiresAt, events }: Invitation): ReactNode {
  const close = use(CloseDialog)!;
  const [isCopied, setCopied] = useState(false);
  return (
    <>
      <Field
        label={`Invitation link for ${operator.name}`}
        value={link}
        readOnly
        autoFocus
        onFocus={({ target }) => target.select()}
        hint={`It works once, until ${moment(expiresAt)}, for whoever has it. It is not shown again.`}
      />
      {events === 0 && (
        <p>{operator.club} has no events yet. If it should have, check its spelling.</p>
      )}
      <div className="row">
        {/* A page that is not on HTTPS has no clipboard. */}
        {isSecureContext && (
          <button
            type="button"
            className="primary"
            onClick={() =>
              navigator.clipboard.writeText(link).then(
                () => setCopied(true),
                () => {},
              )
            }
          >
            {isCopied ? 'Copied' : 'Copy the link'}
          </button>
        )}
        <button type="button" onClick={close}>
          Done
        </button>
      </div>
    </>
  );
}

function InviteForm({ invite, children }: Props): ReactNode {
  const [invitation, setInvitation] = useState<Invitation>();
  if (invitation) return <InvitationLink {...invitation} />;
  return (
    <Form
      label="Make the link"
      staysOpen
      onSend={async form => setInvitation((await invite(form)).data)}
    >
      {children}
    </Form>
  );
}

/** Its children are the form that comes before the link. */
export function InviteButton({
  invite,
  children,
  ...button
}: Props & ButtonProps & { title: string }): ReactNode {
  return (
    <DialogButton {...button}>
      <InviteForm invite={invite}>{children}</InviteForm>
    </DialogButton>
  );
}
