import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';

/** The parts of one page: each one's label by its path. */
export function Tabs({ of }: { of: Record<string, string> }): ReactNode {
  const [location] = useLocation();
  return (
    <nav className="tabs" aria-label="Parts of this page">
      {Object.entries(of).map(([path, label]) => (
        <Link key={path} href={path} aria-current={path === location ? 'page' : undefined}>
          {label}
        </Link>
      ))}
    </nav>
  );
}
