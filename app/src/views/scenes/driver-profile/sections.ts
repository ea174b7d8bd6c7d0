import type { HistoryFilter } from '@autocross/rules/history';
import type { ReactElement } from 'react';
import type { Profile } from '~/lib/api/profiles';

export const SECTIONS = ['overview', 'results', 'trophies', 'form', 'opponents'] as const;
export type Section = (typeof SECTIONS)[number];

/** What every part of the profile is given: the figures, and the ways to open what is behind them. */
export interface SectionProps {
  profile: Profile;
  openResult: (resultId: string) => void;
  showResults: (filter: HistoryFilter) => void;
}

/** One item of the screen's list. Items of a kind are recycled as each other; headings stick. */
export interface Item {
  key: string;
  kind: 'heading' | 'result' | 'opponent' | 'block';
  element: ReactElement;
}

export function block(key: string, element: ReactElement): Item {
  return { key, kind: 'block', element };
}
