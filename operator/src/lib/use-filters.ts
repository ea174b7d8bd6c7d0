import { useSearchParams } from 'wouter';

export interface Filters {
  get: (name: string) => string | undefined;
  /** Any other change goes back to the list's first page. */
  set: (name: string, value: string) => void;
  offset: number;
}

/** A list's filters, kept in the address so that Back and a reload keep them. */
export function useFilters(): Filters {
  const [params, setParams] = useSearchParams();
  return {
    get: name => params.get(name) || undefined,
    set: (name, value) =>
      setParams(
        before => {
          const next = new URLSearchParams(before);
          next.delete('offset');
          if (value) next.set(name, value);
          else next.delete(name);
          return next;
        },
        { replace: true },
      ),
    offset: Math.max(0, Math.trunc(Number(params.get('offset'))) || 0),
  };
}
