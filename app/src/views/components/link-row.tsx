import type { ReactElement } from 'react';
import { Row } from './row';
import { Text } from './text';

interface Props {
  label: string;
  note?: string;
  onPress: () => void;
}

/** A row of a card that leads somewhere else. */
export function LinkRow({ label, note, onPress }: Props): ReactElement {
  return (
    <Row chevron title={<Text color="link">{label}</Text>} subtitle={note} onPress={onPress} />
  );
}
