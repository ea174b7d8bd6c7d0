import { type ReactNode, useEffect, useId, useRef, useState } from 'react';

interface Props {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** Its heading takes the focus, so that the keyboard goes on from the top of a new page. */
export function Page({ title, actions, children }: Props): ReactNode {
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    scrollTo(0, 0);
    heading.current!.focus({ preventScroll: true });
  }, []);
  return (
    <>
      <title>{`${title} · Autocross operator`}</title>
      <div className="heading">
        <h1 ref={heading} tabIndex={-1}>
          {title}
        </h1>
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
