import { dehydrate, QueryClient } from '@tanstack/react-query';
import { CACHE_CHARACTERS, chooseSavedCopies } from './saved-copies';

function repliesOf(...replies: unknown[]) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  replies.forEach((reply, n) => client.setQueryData([n], reply, { updatedAt: n + 1 }));
  return dehydrate(client).queries;
}

const keys = (queries: { queryKey: readonly unknown[] }[]) => queries.map(q => q.queryKey[0]);

test('keeps the newest, within what Android can read back', () => {
  const wide = '語'.repeat(CACHE_CHARACTERS / 4);
  const kept = chooseSavedCopies(repliesOf(...Array(9).fill(wide)));
  expect(keys(kept)).toEqual([8, 7, 6]);
  expect(Buffer.byteLength(JSON.stringify(kept))).toBeLessThan(2_000_000);
});

test('Home and the ranking outlast what was opened, and that outlasts what was typed', () => {
  const profile = (id: string) => ['get', '/drivers/{id}', { params: { path: { id } } }];
  const oldestFirst = [
    profile('7'),
    ['get', '/rankings', { region: undefined }],
    profile('8'),
    profile('9'),
    ['get', '/drivers', 'ann'],
    ['get', '/events', { paged: { q: 'cup' } }],
  ];
  const reply = 'x'.repeat(CACHE_CHARACTERS / 4);
  const queries = repliesOf(...oldestFirst.map(() => reply)).map((query, n) => ({
    ...query,
    queryKey: oldestFirst[n]!,
  }));
  expect(chooseSavedCopies(queries, '7').map(query => query.queryKey)).toEqual(
    [1, 0, 3].map(n => oldestFirst[n]),
  );
});

test('a reply too large to keep pushes nothing out', () => {
  const kept = chooseSavedCopies(repliesOf('small', 'x'.repeat(CACHE_CHARACTERS)));
  expect(keys(kept)).toEqual([0]);
});

test('keeps only the start of an endless list', () => {
  const list = { pages: ['a', 'b', 'c'], pageParams: [0, 1, 2] };
  const [kept] = chooseSavedCopies(repliesOf(list));
  expect(kept?.state.data).toEqual({ pages: ['a', 'b'], pageParams: [0, 1] });
});
