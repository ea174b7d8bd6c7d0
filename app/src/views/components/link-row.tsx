import type { ReactElement } from 'react';
import { type PressHandlers, Row } from './row';
import { Text } from './text';

interface Props extends PressHandlers {
  label: string;
  note?: string;
  onPress: () => void;
}

/** A row of a card that leads somewhere else. */
export function LinkRow({ label, note, ...press }: Props): ReactElement {
  return <Row chevron title={<Text color="link">{label}</Text>} subtitle={note} {...press} />;
}
