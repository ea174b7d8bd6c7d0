import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '~/hooks/use-online';
import type { Rival } from '~/hooks/use-rivals';
import { useTheme } from '~/hooks/use-theme';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { IconButton } from '~/views/components/icon-button';
import { RivalRow } from '~/views/components/rival-row';
import { SwipeAway } from '~/views/components/swipe-away';

interface Props {
  rival: Rival;
  onUnfollow: () => void;
}

export function RivalCard({ rival, onUnfollow }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offline = !useOnline();
  return (
    <Card style={styles.card}>
      <SwipeAway label={t('rivals.unfollow')} disabled={offline} onSwipe={onUnfollow}>
        {dragged => (
          <View style={[styles.line, { backgroundColor: colors.surface }]}>
            <View style={styles.row}>
              <RivalRow rival={rival} inert={dragged} />
            </View>
            <IconButton
              icon="close-circle-outline"
              label={t('rivals.unfollowName', { name: rival.name })}
              disabled={offline || dragged}
              onPress={onUnfollow}
            />
          </View>
        )}
      </SwipeAway>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginTop: space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, marginRight: -space.md },
});
