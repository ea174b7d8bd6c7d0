import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '~/lib/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Text } from '~/views/components/text';

const FOLDED_ROWS = 5;

interface Props {
  title: string;
  note?: string;
  rows: ReactElement[];
}

/** Shows its first rows until asked for the rest, and is left out with none. */
export function FoldingCard({ title, note, rows }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (rows.length === 0) return null;
  // The button takes as much room as one more row.
  const isFolded = !isOpen && rows.length > FOLDED_ROWS + 1;
  return (
    <Card title={title}>
      {note && (
        <Text size={14} color="quiet" style={styles.note}>
          {note}
        </Text>
      )}
      {isFolded ? rows.slice(0, FOLDED_ROWS) : rows}
      {isFolded && (
        <Button
          variant="link"
          label={t('profile.form.showAll', { count: rows.length })}
          onPress={() => setOpen(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
