import type { ReactElement } from 'react';
import type { ScreenProps } from '~/lib/nav/routes';
import { ChooseOther } from './choose-other';
import { SideBySide } from './side-by-side';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  const { driverId, otherId } = route.params;
  const choose = (id?: string): void => navigation.setParams({ otherId: id });
  return otherId && otherId !== driverId ? (
    <SideBySide driverId={driverId} otherId={otherId} onChange={() => choose()} />
  ) : (
    <ChooseOther driverId={driverId} onChoose={choose} />
  );
}
