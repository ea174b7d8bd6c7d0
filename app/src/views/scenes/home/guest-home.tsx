import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEventSearch } from '~/hooks/use-events';
import { refreshReplies } from '~/lib/query/revision';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Page } from '~/views/components/page';
import { SavedCopyBanner } from '~/views/components/query-state';
import { Text } from '~/views/components/text';
import { ContestsCard } from './contests-card';
import { FindDriverCard } from './find-driver-card';
import { EventCards, TopDriversCard } from './guest-cards';

const gains = [
  { name: 'rank', icon: 'podium-outline' },
  { name: 'rivals', icon: 'people-outline' },
  { name: 'picks', icon: 'trophy-outline' },
  { name: 'notebook', icon: 'book-outline' },
] as const;

export function GuestHome(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useEventSearch('').query;
  return (
    <>
      <SavedCopyBanner query={{ ...events, refetch: refreshReplies }} evenWithNoCopy />
      <Page onRefresh={refreshReplies}>
        <FindDriverCard />
        <Card padded title={t('home.guest.title')}>
          {gains.map(({ name, icon }) => (
            <View key={name} style={styles.gain}>
              <Icon name={icon} color="accent" />
              <Text style={styles.text}>{t(`home.guest.${name}`)}</Text>
            </View>
          ))}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('common.gate.signIn')}
              onPress={() => navigation.navigate('SignIn')}
            />
            <Button
              variant="link"
              label={t('common.gate.signUp')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </View>
        </Card>
        <EventCards events={events.data ?? []} />
        <TopDriversCard />
        <ContestsCard />
        <Button
          variant="link"
          label={t('titles.Privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Page>
    </>
  );
}

const styles = StyleSheet.create({
  gain: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
  buttons: { marginTop: space.xs, marginBottom: -space.sm, gap: space.xs },
});
