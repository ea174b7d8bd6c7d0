import type { ReactNode } from 'react';
import { useAction, type Work } from '../lib/use-action';
import { type ButtonProps, DialogButton, nameOf } from './dialog';
import { Form } from './form';
import { Failure } from './notice';

interface Props extends ButtonProps {
  onPress: Work<void>;
}

export function ActionButton({ onPress, ...button }: Props): ReactNode {
  const { run, busy, failure } = useAction(onPress);
  return (
    <>
      <button
        type="button"
        className={button.look}
        aria-label={nameOf(button)}
        aria-disabled={busy}
        onClick={() => run()}
      >
        {button.label}
      </button>
      <Failure>{failure}</Failure>
    </>
  );
}

/** Asks first. Its children say what will follow. */
export function ConfirmButton({
  onPress,
  question,
  children,
  ...button
}: Props & { question: string; children: ReactNode }): ReactNode {
  return (
    <DialogButton {...button} title={question}>
      <Form label={button.label} look="danger" onSend={() => onPress()}>
        <p>{children}</p>
      </Form>
    </DialogButton>
  );
}
