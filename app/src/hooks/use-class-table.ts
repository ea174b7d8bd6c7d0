import { BUILT_IN_SEASONS, builtInIndex, calculatorSeason } from '@autocross/rules/class-index';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '~/lib/api/client';
import { useToolsStore } from '~/store/tools';

export interface IndexedClass {
  /** A club's own code can be the same as a national one, so this is not always the code. */
  id: string;
  classCode: string;
  name: string;
  index: number;
}

export interface ClassTable {
  wantedSeason: number;
  season: number;
  /** The driver's own classes come first. */
  classes: IndexedClass[];
}

export function ownClassId(classCode: string): string {
  return `own:${classCode}`;
}

/** This season's index: the server's if it is as new as the built-in one, which needs no network. */
export function useClassTable(): ClassTable {
  const { t } = useTranslation();
  const [wantedSeason] = useState(() => new Date().getFullYear());
  const ownClasses = useToolsStore(tools => tools.ownClasses);
  const { data } = api.useQuery('get', '/class-index', {
    params: { query: { season: wantedSeason } },
  });

  return useMemo(() => {
    // A clock that is before every table has been reset, and the newest is the best guess.
    const builtIn = calculatorSeason(wantedSeason) ?? Math.max(...BUILT_IN_SEASONS);
    const { season, items } =
      data && data.season >= builtIn ? data : { season: builtIn, items: builtInIndex(builtIn) };
    const classes = [
      ...ownClasses.map(own => ({
        ...own,
        id: ownClassId(own.classCode),
        name: t('tools.own.name'),
      })),
      ...items.map(row => ({ ...row, id: row.classCode })),
    ];
    return { wantedSeason, season, classes };
  }, [data, ownClasses, t, wantedSeason]);
}
