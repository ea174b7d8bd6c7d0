import { type ReactNode, useEffect, useId, useState } from 'react';

interface Props {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** Shows the top of the page, and has the keyboard go on from there. */
export function goToTop(): void {
  scrollTo(0, 0);
  document.querySelector('h1')?.focus({ preventScroll: true });
}

export function Page({ title, actions, children }: Props): ReactNode {
  useEffect(goToTop, []);
  return (
    <>
      <title>{`${title} · Autocross operator`}</title>
      <div className="heading">
        <h1 tabIndex={-1}>{title}</h1>
        {actions}
      </div>
      {children}
    </>
  );
}

export function Section({ title, actions, children }: Props): ReactNode {
  const id = useId();
  return (
    <section aria-labelledby={id}>
      <div className="heading">
        <h2 id={id}>{title}</h2>
        {actions}
      </div>
      {children}
    </section>
  );
}

/** Its children are built, and so loaded, only while it is open. */
export function Folded({
  title,
  open = false,
  children,
}: Omit<Props, 'actions'> & { open?: boolean }): ReactNode {
  const [isOpen, setOpen] = useState(open);
  return (
    <details open={isOpen} onToggle={event => setOpen(event.currentTarget.open)}>
      <summary>{title}</summary>
      {isOpen && children}
    </details>
  );
}
