import { MAX_QUERY_LENGTH } from '@autocross/rules/search/query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useDriverLink } from '~/hooks/use-driver-link';
import type { RankingFilter } from '~/hooks/use-ranking';
import type { DriverSummary } from '~/lib/api/drivers';
import type { TabProps } from '~/lib/nav/routes';
import { DriverSearchList } from '~/views/components/driver-search-list';
import type { PressHandlers } from '~/views/components/row';
import { HeaderSearch } from '~/views/components/search-field';
import { Browse } from './browse';

/** Browsers limit how often a page may rewrite its address. */
const ADDRESS_DELAY_MS = 400;
/** Half an emoji, as a cut-off paste leaves it, cannot go in an address. */
const HALF_A_CHARACTER = /\p{Surrogate}/gu;

export function DriversScreen({ route, navigation }: TabProps<'Drivers'>): ReactElement {
  const { t } = useTranslation();
  const linkTo = useDriverLink();
  const [filter, setFilter] = useState<RankingFilter>({});

  // The address holds the query, and the draft holds it only until the typing pauses.
  const [draft, setDraft] = useState<string | null>(null);
  const query = draft ?? String(route.params?.q ?? '').slice(0, MAX_QUERY_LENGTH);
  const putInAddress = useDebouncedCallback((text: string) => {
    navigation.setParams({ q: text.replace(HALF_A_CHARACTER, '') || undefined });
    setDraft(null);
  }, ADDRESS_DELAY_MS);

  function type(text: string): void {
    setDraft(text);
    putInAddress(text);
  }

  function pressOf(driver: DriverSummary): PressHandlers {
    const link = linkTo(driver, () => Keyboard.dismiss());
    return {
      ...link,
      onPress() {
        // Not in the same frame as the next screen, or the history would miss it.
        putInAddress.flush();
        link.onPress();
      },
    };
  }

  return (
    <>
      <HeaderSearch label={t('drivers.searchLabel')} value={query} onChangeText={type} />
      <DriverSearchList
        query={query}
        pressOf={pressOf}
        idle={<Browse filter={filter} onFilter={setFilter} pressOf={pressOf} />}
      />
    </>
  );
}
