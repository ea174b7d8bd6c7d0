import type { TFunction } from 'i18next';
import type { EventClass, EventWithClasses } from '~/lib/api/events';
import { entrantsText } from '~/lib/event-text';
import { joinFacts } from '~/lib/format';
import type { StackRoutes } from '~/lib/nav/routes';

type Choice = Pick<StackRoutes['EventResults'], 'classCode' | 'table'>;

/** One of an event's tables: a class, or every class together. */
export interface Table {
  choice: Choice;
  label: string;
  name: string;
  detail: string;
  eventClass?: EventClass;
}

export function tablesOf(
  t: TFunction,
  { status, classes, entrantCount }: EventWithClasses,
): Table[] {
  const together = (table: Choice['table'], label: string, detail: string): Table => ({
    choice: { table, classCode: undefined },
    label,
    name: '',
    detail,
  });
  const ofClasses = classes.map((eventClass): Table => {
    const { code } = eventClass;
    // Many files give a class no name but its code.
    const name = eventClass.name.toUpperCase() === code ? '' : eventClass.name;
    const detail = joinFacts([name, entrantsText(t, eventClass.entrantCount)]);
    return { choice: { table: undefined, classCode: code }, label: code, name, detail, eventClass };
  });
  const overall =
    status === 'scheduled'
      ? [together(undefined, t('eventResults.tables.everyone'), entrantsText(t, entrantCount))]
      : (['pax', 'raw'] as const).map(by =>
          together(by, t(`eventResults.tables.${by}`), t(`eventResults.tables.${by}Detail`)),
        );
  return classes.length > 0 ? [...overall, ...ofClasses] : [];
}

/** With none chosen, results open at the first class, and an entry list at everyone. */
export function chosenTable(tables: Table[], { classCode, table }: Choice): Table | undefined {
  return (
    tables.find(({ choice }) =>
      table ? choice.table === table : classCode && choice.classCode === classCode.toUpperCase(),
    ) ?? tables.find(({ choice }) => !choice.table)
  );
}
