import { createContext, type ReactNode, useId, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

/** Closes the dialog that a form is in. */
export const CloseDialog = createContext<(() => void) | null>(null);

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Dialog({ title, onClose, children }: Props): ReactNode {
  const dialog = useRef<HTMLDialogElement>(null);
  const typedIn = useRef(false);
  const titleId = useId();
  useLayoutEffect(() => dialog.current!.showModal(), []);

  return createPortal(
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onClose={onClose}
      onInput={() => (typedIn.current = true)}
      onCancel={event =>
        typedIn.current && !confirm('Drop what you typed?') && event.preventDefault()
      }
    >
      <h2 id={titleId}>{title}</h2>
      <CloseDialog value={() => dialog.current?.close()}>{children}</CloseDialog>
    </dialog>,
    document.body,
  );
}

export interface ButtonProps {
  label: string;
  /** Tells a screen reader which of many such buttons this is. */
  about?: string;
  look?: 'primary' | 'danger' | 'link';
}

export function nameOf({ label, about }: ButtonProps): string | undefined {
  return about && `${label}: ${about}`;
}

export function DialogButton({
  title,
  children,
  ...button
}: ButtonProps & Omit<Props, 'onClose'>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        className={button.look}
        aria-label={nameOf(button)}
        onClick={() => setOpen(true)}
      >
        {button.label}
      </button>
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          {children}
        </Dialog>
      )}
    </>
  );
}
