import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText, useTheme } from '~/hooks/use-theme';
import type { DriverSummary } from '~/lib/api/drivers';
import { formatSeasons, joinFacts } from '~/lib/format';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { Bone } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';
import { Headlines } from './headlines';
import type { Section, SectionProps } from './sections';

/** How far the card of figures reaches up into the orange. */
const OVERLAP = 40;
const LONG_NAME = 22;

interface Props extends Pick<SectionProps, 'showResults'> {
  /** Unknown while a profile that was opened from a link loads. */
  driver: DriverSummary | undefined;
  actions?: ReactNode;
  show: (section: Section) => void;
  testID?: string;
}

export function Header({ driver, actions, testID, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLarge = useLargeText();
  const name = driver?.name ?? t('titles.DriverProfile');

  return (
    <View testID={testID}>
      <View style={[styles.band, { backgroundColor: colors.brand }]}>
        <Text heading size={isLarge || name.length > LONG_NAME ? 20 : 28} color="onBrand">
          {name}
        </Text>
        <Text size={14} color="onBrand">
          {driver
            ? joinFacts([
                driver.region,
                driver.usualClass,
                formatSeasons(driver.firstSeason, driver.lastSeason),
              ])
            : ' '}
        </Text>
      </View>
      <View style={styles.below}>
        {driver ? (
          <>
            <Headlines driver={driver} {...rest} />
            {actions}
          </>
        ) : (
          <Card padded>
            <Bone height={40} />
            <Bone height={40} />
          </Card>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.lg, paddingBottom: OVERLAP + space.md },
  below: { marginTop: -OVERLAP, padding: space.md, paddingTop: 0, gap: space.sm },
});
