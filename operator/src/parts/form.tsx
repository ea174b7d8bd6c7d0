import { type ComponentProps, type ReactNode, use, useId } from 'react';
import { useAction, type Work } from '../lib/use-action';
import { type ButtonProps, CloseDialog } from './dialog';
import { Failure } from './notice';

interface FormProps extends ButtonProps {
  onSend: Work<FormData>;
  /** Its dialog has more to show. */
  staysOpen?: boolean;
  children?: ReactNode;
}

/** Keeps what was typed after a failure. In a dialog, success closes it. */
export function Form({
  label,
  look = 'primary',
  onSend,
  staysOpen,
  children,
}: FormProps): ReactNode {
  const close = use(CloseDialog);
  const { run, busy, failure } = useAction(onSend);
  return (
    <form
      onSubmit={async event => {
        event.preventDefault();
        // React passes a dialog's events up to the form that holds its button.
        event.stopPropagation();
        if ((await run(new FormData(event.currentTarget))) && !staysOpen) close?.();
      }}
    >
      {children}
      <Failure>{failure}</Failure>
      <div className="row">
        {close && (
          <button type="button" onClick={close}>
            Cancel
          </button>
        )}
        <button className={look} aria-disabled={busy}>
          {label}
        </button>
        {busy && <progress aria-label="Working" />}
      </div>
    </form>
  );
}

/** What was typed in a field, trimmed. */
export function typed(form: FormData, name: string): string {
  return String(form.get(name) ?? '').trim();
}

interface Labelled {
  label: string;
  hint?: string;
}

export function Field({ label, hint, ...input }: Labelled & ComponentProps<'input'>): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input id={id} autoComplete="off" aria-describedby={hint && `${id}-hint`} {...input} />
      {hint && <small id={`${id}-hint`}>{hint}</small>}
    </div>
  );
}

/** Each value with its label. */
export type Choices = Readonly<Record<string, string>> | readonly (readonly [string, string])[];

export function Options({ of }: { of: Choices }): ReactNode {
  return (Array.isArray(of) ? of : Object.entries(of)).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));
}

interface SelectProps extends Labelled, ComponentProps<'select'> {
  choices: Choices;
  /** The label of a first, empty choice. */
  none?: string;
}

export function Select({ label, choices, none, ...select }: SelectProps): ReactNode {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} {...select}>
        {none && <option value="">{none}</option>}
        <Options of={choices} />
      </select>
    </div>
  );
}
