import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClaimDriver } from '~/hooks/use-account';
import { useFollow, useRivalIds } from '~/hooks/use-rivals';
import type { DriverSummary } from '~/lib/api/drivers';
import { space } from '~/lib/theme';
import { useUser } from '~/store/session';
import { Button } from '~/views/components/button';
import { InlineError } from '~/views/components/inline-error';

export function Actions({ driver }: { driver: DriverSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const claim = useClaimDriver();
  const following = useFollow();
  const followed = useRivalIds().has(driver.id);

  return (
    <>
      <View style={styles.actions}>
        {user?.driverId === null && (
          <Button
            needsNetwork
            label={t('profile.thisIsMe')}
            busy={claim.isPending}
            onPress={() => claim.mutate(driver.id)}
            style={styles.action}
          />
        )}
        {user && user.driverId !== driver.id && (
          <Button
            needsNetwork
            variant={followed || !user.driverId ? 'secondary' : 'primary'}
            icon={followed ? 'checkmark' : 'person-add-outline'}
            label={t(followed ? 'rivals.unfollow' : 'rivals.follow')}
            onPress={() => following.mutate({ driver, follow: !followed })}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          icon="git-compare-outline"
          label={t('titles.Compare')}
          onPress={() => navigation.navigate('Compare', { driverId: driver.id })}
          style={styles.action}
        />
      </View>
      <InlineError error={claim.error ?? following.error} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
