import type { HistoryFilter } from '@autocross/rules/history';
import { Form } from './form';
import { opponentItems } from './opponents';
import { Overview } from './overview';
import { resultItems } from './results';
import { block, type Item, type Section, type SectionProps } from './sections';
import { trophyItems } from './trophies';

export function itemsOf(section: Section, filter: HistoryFilter, props: SectionProps): Item[] {
  switch (section) {
    case 'overview':
      return [block('overview', <Overview {...props} />)];
    case 'results':
      return resultItems(props, filter);
    case 'trophies':
      return trophyItems(props);
    case 'form':
      return [block('form', <Form {...props} />)];
    case 'opponents':
      return opponentItems(props);
  }
}
