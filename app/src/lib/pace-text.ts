import type { TFunction } from 'i18next';
import type { ExpectedFinish, PaceScale } from './api/profiles';
import { formatCount, formatOrdinal, formatSigned } from './format';

const COURSE_SECONDS = 60;

/** 3.24 → "+3.2%" */
export function formatPace(percent: number): string {
  return `${formatSigned(percent, 1)}%`;
}

/** 0.86 → "±0.9%" */
export function formatPlusMinus(percent: number): string {
  return `±${percent.toFixed(1)}%`;
}

/** A pace as screens show it, so that figures worked out from it agree with what is seen. */
export function shownPace(percent: number): number {
  return Number(percent.toFixed(1));
}

/** 3.2 → "1.9 s on a 60 s course" */
export function paceInWords(t: TFunction, percent: number): string {
  const seconds = ((Math.abs(shownPace(percent)) / 100) * COURSE_SECONDS).toFixed(1);
  if (Number(seconds) === 0) return t('pace.level');
  return t(percent > 0 ? 'pace.off' : 'pace.ahead', { seconds });
}

function zeroOf({ zero, club }: PaceScale): PaceScale['zero'] | 'unnamed' {
  return zero === 'club' && !club ? 'unnamed' : zero;
}

/** A sentence on what a pace of 0 is. */
export function zeroText(t: TFunction, scale: PaceScale): string {
  return t(`pace.zero.${zeroOf(scale)}`, { club: scale.club });
}

/** A few words on what paces are measured against, unless it is the national championship. */
export function againstText(t: TFunction, scale: PaceScale | null | undefined): string | undefined {
  const zero = scale ? zeroOf(scale) : 'championship';
  return zero === 'championship' ? undefined : t(`pace.against.${zero}`, { club: scale?.club });
}

/** "12th of 80 on PAX, 2nd of 6 in class" */
export function expectedText(t: TFunction, expected: ExpectedFinish): string {
  return (['overall', 'inClass'] as const)
    .filter(field => field === 'overall' || expected[field].of > 1)
    .map(field => {
      const { place, of } = expected[field];
      return t(`pace.expected.${field}`, { place: formatOrdinal(place), of: formatCount(of) });
    })
    .join(', ');
}
