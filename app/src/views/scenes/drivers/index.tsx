import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDriverLink } from '~/hooks/use-driver-link';
import { rankingFilterIn } from '~/hooks/use-ranking';
import { useTypedParam } from '~/hooks/use-typed-param';
import type { DriverSummary, RankingFilter } from '~/lib/api/drivers';
import type { TabProps } from '~/lib/nav/routes';
import { DriverSearchList } from '~/views/components/driver-search-list';
import type { PressHandlers } from '~/views/components/row';
import { HeaderSearch } from '~/views/components/search-field';
import { Browse } from './browse';

export function DriversScreen({ route, navigation }: TabProps<'Drivers'>): ReactElement {
  const { t } = useTranslation();
  const linkTo = useDriverLink();
  const search = useTypedParam(route.params?.q, text => navigation.setParams({ q: text }));
  const show = (filter: RankingFilter): void => navigation.setParams(rankingFilterIn(filter));

  function pressOf(driver: DriverSummary): PressHandlers {
    const link = linkTo(driver, () => Keyboard.dismiss());
    return {
      ...link,
      onPressIn() {
        // Not in the same frame as the next screen, or the history would miss it.
        search.flush();
        link.onPressIn();
      },
    };
  }

  return (
    <>
      <HeaderSearch
        label={t('drivers.searchLabel')}
        value={search.text}
        onChangeText={search.type}
      />
      <DriverSearchList
        query={search.text}
        pressOf={pressOf}
        onClub={club => {
          search.flush();
          Keyboard.dismiss();
          navigation.navigate('Ranking', { club });
        }}
        idle={<Browse filter={rankingFilterIn(route.params)} onFilter={show} pressOf={pressOf} />}
      />
    </>
  );
}
