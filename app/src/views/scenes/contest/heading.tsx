import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Contest } from '~/lib/api/contests';
import { whenAndWhere } from '~/lib/event-text';
import { space } from '~/lib/theme';
import { ContestStatus } from '~/views/components/contest-status';
import { Text } from '~/views/components/text';

interface Props {
  contest: Contest;
  children: ReactNode;
}

export function Heading({ contest, children }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.event}>
        <Text heading size={20}>
          {contest.event.name}
        </Text>
        <View style={styles.facts}>
          <ContestStatus status={contest.status} />
          <Text size={14} color="quiet" style={styles.place}>
            {whenAndWhere(contest.event)}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { padding: space.lg, paddingBottom: space.xs, gap: space.md },
  event: { gap: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  place: { flexShrink: 1 },
});
