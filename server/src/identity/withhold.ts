import { isCloseEnoughToJoin, likenessOf } from './likeness';
import { objectionTo } from './objections';
import type { Context, Person } from './person';
import { findRuled, type Ruling } from './ruling';

function haveLikeNames(a: Person, b: Person): boolean {
  return [...a.names].some(one =>
    [...b.names].some(
      other => one.key === other.key || isCloseEnoughToJoin(likenessOf(one, other)),
    ),
  );
}

/**
 * The drivers whom the operator hid, and those who have come since and may be the same person.
 * A merge or a `keep-apart` settles the second kind. `ids` gives each person's driver ID.
 */
export function withheldAmong(
  ids: ReadonlyMap<Person, number>,
  rulings: Iterable<Ruling>,
  context: Context,
): Set<Person> {
  const withheld = new Set<Person>();
  const people = [...ids.keys()];
  for (const {
    driverIds: [hiddenId = 0],
    decision,
  } of rulings) {
    if (decision.kind !== 'hide') continue;
    const results = people.flatMap(person => person.results);
    const ruledOn = new Set(findRuled(decision.results, results, context.index).values());
    const hidden = people.filter(
      person => ids.get(person) === hiddenId || person.results.some(result => ruledOn.has(result)),
    );
    for (const [person, id] of ids) {
      const mayBe = (other: Person): boolean =>
        haveLikeNames(person, other) && objectionTo(person, other, context) === null;
      const isNew = id > (decision.lastDriverId ?? hiddenId);
      if (hidden.includes(person) || (isNew && hidden.some(mayBe))) withheld.add(person);
    }
  }
  return withheld;
}
