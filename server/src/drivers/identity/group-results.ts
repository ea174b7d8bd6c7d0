import { groupBy } from '@autocross/rules/group-by';
import { Career, type Context } from './career';
import type { Circle } from './circle';
import { hostOf, modelOf, SUPPORT } from './clues';
import { compareText } from './collections';
import { joinCareers, type Joining } from './join-careers';
import { mayBeSeveral, objectionTo } from './objections';
import type { Appearance, Signature } from './roll';

/** Text that says nothing of IDs, so sorting by it gives one order whatever was imported first. */
function describe({ signature, event, classCode, car }: Appearance): string {
  const { name, town, region, memberNumber } = signature;
  return [event.date, event.name, name, town, region, memberNumber, classCode, car].join('\n');
}

function inFixedOrder(careers: Career[]): Career[] {
  const earliest = ({ results }: Career): string =>
    results.map(describe).reduce((a, b) => (a < b ? a : b));
  return careers
    .map(career => ({ career, text: earliest(career) }))
    .sort((a, b) => compareText(a.text, b.text))
    .map(({ career }) => career);
}

const isBare = ({ town, memberNumber }: Signature): boolean => town === '' && memberNumber === '';

/** Results that nothing could tell apart, and that therefore go to one namesake together. */
function lotOf(result: Appearance, { bonds }: Context): string {
  const { signature } = result;
  const bond = bonds.of.get(result);
  if (bond?.boundBy) return `ruling ${bond.boundBy}`;
  const circumstances = isBare(signature) ? `${hostOf(result)} ${modelOf(result.car)}` : '';
  return `${signature.id} ${circumstances}`;
}

/** The usual case, in which a long career need not be read to know that it cannot be divided. */
function isOneLot(results: readonly Appearance[], { bonds }: Context): boolean {
  const { signature } = results[0]!;
  return (
    bonds.of.size === 0 &&
    !isBare(signature) &&
    results.every(result => result.signature === signature)
  );
}

/** One name is one person until something says otherwise. After that, evidence decides. */
async function divideAmongNamesakes(
  results: Appearance[],
  context: Context,
  joining: Joining,
): Promise<Career[]> {
  const whole = new Career(results, context);
  if (isOneLot(results, context)) return [whole];
  if (whole.sides.size === 0 && !mayBeSeveral(whole, context)) return [whole];
  const lots = [...groupBy(results, result => lotOf(result, context)).values()];
  const careers = await joinCareers(
    inFixedOrder(lots.map(lot => new Career(lot, context))),
    joining,
  );
  const shared = careers.some(one =>
    careers.some(other => one !== other && joining.opposed(one, other)),
  );
  return shared ? careers : [whole];
}

function joinBound(careers: Career[], { bonds }: Context): Career[] {
  const byRuling = new Map<number, Career>();
  for (const career of careers) {
    for (const result of [...career.results]) {
      const ruling = bonds.of.get(result)?.boundBy;
      if (!ruling) continue;
      const first = byRuling.get(ruling)?.current ?? career.current;
      byRuling.set(ruling, first);
      if (first !== career.current) first.absorb(career.current);
    }
  }
  return careers.filter(career => career.current === career);
}

/** Decides who is who among the results of a circle of names. */
export async function groupResults(
  circle: Circle,
  context: Context,
  pace: Joining['pace'],
): Promise<Career[]> {
  const opposed = (a: Career, b: Career): boolean => objectionTo(a, b, context) !== null;
  let careers: Career[] = [];
  for (const results of circle.results.values()) {
    if (results.length === 0) continue;
    const joining = { eligible: () => true, opposed, pace };
    careers = careers.concat(await divideAmongNamesakes(results, context, joining));
  }
  if (context.bonds.of.size > 0) careers = joinBound(careers, context);
  if (careers.length === 1) return careers;

  // A son often takes his father's name and town, so a suffix needs a car or a number as well.
  const areKin = (a: Career, b: Career): boolean =>
    [...a.names].some(one =>
      [...b.names].some(
        other =>
          (one.key === other.key || circle.kin.get(one.key)?.includes(other.key)) &&
          (one.suffix === other.suffix || a.shares('car', b) || a.shares('member number', b)),
      ),
    );
  const eligible = (a: Career, b: Career): boolean =>
    SUPPORT.some(kind => a.shares(kind, b)) && areKin(a, b);
  return joinCareers(inFixedOrder(careers), { eligible, opposed, pace });
}
