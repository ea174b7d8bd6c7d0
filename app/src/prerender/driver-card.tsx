import type { ReactElement } from 'react';
import type { DriverSummary } from '~/lib/api/drivers';
import { formatCount, formatRating, formatSeasons, joinFacts } from '~/lib/format';
import { i18n } from '~/lib/i18n';
import { formatPace } from '~/lib/pace-text';
import { LIGHT } from './page-css';

const { t } = i18n;

/** The size that chat apps expect. */
export const CARD = { width: 1200, height: 630 };
const MARGIN = 64;
const INNER = CARD.width - 2 * MARGIN;
/** A wide estimate of a letter's width, as a share of the font's size. */
const LETTER = 0.62;

const fitted = (text: string, size: number): number =>
  Math.min(size, INNER / (text.length * LETTER));

export function DriverCard(props: { driver: DriverSummary; label: string | false }): ReactElement {
  const { name, region, usualClass, firstSeason, lastSeason, rank, pace } = props.driver;
  const facts = joinFacts([region, usualClass, formatSeasons(firstSeason, lastSeason)]);
  const figures = [
    ['rank', rank === null ? '–' : formatCount(rank)],
    ['rating', formatRating(props.driver.rating), props.driver.ratingProvisional],
    ['pace', pace ? formatPace(pace.percent) : '–', pace?.provisional],
    ['trophies', formatCount(props.driver.trophies)],
  ] as const;

  return (
    <svg xmlns="http://www.w3.org/2000/svg" {...CARD} fontFamily="Inter">
      <rect {...CARD} fill={LIGHT.ground} />
      <rect width={CARD.width} height={380} fill={LIGHT.brand} />
      <g fill={LIGHT.onBrand}>
        <text x={MARGIN} y={160} fontSize={fitted(name, 92)} fontWeight={600}>
          {name}
        </text>
        <text x={MARGIN} y={228} fontSize={fitted(facts, 40)}>
          {facts}
        </text>
      </g>
      <rect
        x={MARGIN}
        y={296}
        width={INNER}
        height={220}
        rx={20}
        fill={LIGHT.surface}
        stroke={LIGHT.hairline}
        strokeWidth={2}
      />
      {figures.map(([figure, value, isProvisional], at) => (
        <g
          key={figure}
          textAnchor="middle"
          transform={`translate(${MARGIN + (INNER * (at + 0.5)) / figures.length})`}
        >
          <text y={366} fontSize={30} fill={LIGHT.quiet}>
            {t(`linkPreview.labels.${figure}`)}
          </text>
          <text y={460} fontSize={68} fontWeight={600} fill={LIGHT.accent}>
            {value}
          </text>
          {isProvisional && (
            <text y={498} fontSize={24} fill={LIGHT.quiet}>
              {t('pace.provisional')}
            </text>
          )}
        </g>
      ))}
      <text x={MARGIN} y={586} fontSize={30} fill={LIGHT.quiet}>
        {joinFacts([t('linkPreview.site'), props.label])}
      </text>
    </svg>
  );
}
