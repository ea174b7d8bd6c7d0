import { dehydrate, QueryClient } from '@tanstack/react-query';
import { CACHE_CHARACTERS, chooseSavedCopies } from './saved-copies';

function repliesOf(...replies: unknown[]) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  replies.forEach((reply, n) => client.setQueryData([n], reply, { updatedAt: n + 1 }));
  return dehydrate(client).queries;
}

const keys = (queries: { queryKey: readonly unknown[] }[]) => queries.map(q => q.queryKey[0]);

test('keeps what is pinned and then the newest, within what Android can read back', () => {
  const wide = '語'.repeat(CACHE_CHARACTERS / 4);
  const kept = chooseSavedCopies(repliesOf(...Array(9).fill(wide)), q => q.queryKey[0] === 0);
  expect(keys(kept)).toEqual([0, 8, 7]);
  expect(Buffer.byteLength(JSON.stringify(kept))).toBeLessThan(2_000_000);
});

test('a reply too large to keep pushes nothing out', () => {
  const kept = chooseSavedCopies(repliesOf('small', 'x'.repeat(CACHE_CHARACTERS)), () => false);
  expect(keys(kept)).toEqual([0]);
});

test('keeps only the start of an endless list', () => {
  const list = { pages: ['a', 'b', 'c'], pageParams: [0, 1, 2] };
  const [kept] = chooseSavedCopies(repliesOf(list), () => false);
  expect(kept?.state.data).toEqual({ pages: ['a', 'b'], pageParams: [0, 1] });
});
