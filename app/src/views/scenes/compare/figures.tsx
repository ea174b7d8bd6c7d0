import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useTheme } from '~/hooks/use-theme';
import type { Comparison } from '~/lib/api/profiles';
import { formatCount, formatPercent, formatRating } from '~/lib/format';
import { formatPace } from '~/lib/pace-text';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { LINE_COLORS } from '~/views/components/rating-chart/lines';
import { Text } from '~/views/components/text';

interface Figure {
  label: string;
  values: (number | null)[];
  format?: (value: number) => string;
  lowerIsBetter?: boolean;
  isUnlike?: boolean;
  provisional?: boolean[];
  none?: string;
}

export function Figures({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation();
  const { first, second, inClass } = comparison;
  const of = (figure: (driver: typeof first) => number | null): (number | null)[] =>
    [first, second].map(figure);

  const figures: Figure[] = [
    {
      label: t('profile.nationalRank'),
      values: of(driver => driver.rank),
      lowerIsBetter: true,
      none: t('common.unranked'),
    },
    {
      label: t('pace.title'),
      values: of(driver => driver.pace?.percent ?? null),
      format: formatPace,
      provisional: [first, second].map(driver => !!driver.pace?.provisional),
      lowerIsBetter: true,
      // The server gives no chance of winning when the two paces are on different scales.
      isUnlike: comparison.chance == null,
    },
    {
      label: t('profile.rating'),
      values: of(driver => driver.rating),
      format: formatRating,
      provisional: [first, second].map(driver => driver.events > 0 && !!driver.ratingProvisional),
    },
    {
      label: t('profile.peak'),
      values: of(driver => driver.peak?.rating ?? null),
      format: formatRating,
    },
    { label: t('compare.events'), values: of(driver => driver.events) },
    { label: t('profile.wins.title'), values: of(driver => driver.classWins) },
    {
      label: t('profile.winRate'),
      values: of(driver => (driver.events > 0 ? driver.winRate : null)),
      format: formatPercent,
    },
    { label: t('profile.sections.trophies'), values: of(driver => driver.trophies) },
  ];
  if (inClass.ahead + inClass.behind > 0) {
    figures.push({ label: t('compare.aheadInClass'), values: [inClass.ahead, inClass.behind] });
  }

  return (
    <Card testID="figures">
      {figures.map(figure => (
        <FigureRow key={figure.label} figure={figure} />
      ))}
    </Card>
  );
}

/** The better of the two is bold, in its driver's colour on the chart. */
function FigureRow({ figure }: { figure: Figure }): ReactElement {
  const { label, values, format = formatCount, lowerIsBetter, none = '–' } = figure;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLarge = useLargeText();
  const merits = values.map(value => (value === null ? -Infinity : lowerIsBetter ? -value : value));
  const shown = values.map(value => (value === null ? none : format(value)));

  const [left, right] = shown.map((text, side) => {
    const isBetter =
      !figure.isUnlike && shown[0] !== shown[1] && merits[side] === Math.max(...merits);
    return (
      <Text
        key={side}
        size={isLarge ? 14 : 16}
        bold={isBetter}
        color={isBetter ? LINE_COLORS[side] : 'text'}
        align="center"
        style={styles.value}
      >
        {text}
        {figure.provisional?.[side] && (
          <Text size={12} color="quiet">{`\n${t('pace.provisional')}`}</Text>
        )}
      </Text>
    );
  });
  const middle = (
    <Text size={14} color="quiet" align="center" style={!isLarge && styles.label}>
      {label}
    </Text>
  );

  return (
    <View accessible style={[styles.row, { borderColor: colors.hairline }]}>
      {isLarge && middle}
      <View style={styles.line}>
        {left}
        {!isLarge && middle}
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  line: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  label: { flex: 1.1 },
});
