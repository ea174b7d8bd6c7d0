import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';

interface Props {
  label: string;
  /** A string is set in orange. */
  value: ReactNode;
  /** A quiet line under the label. */
  note?: string;
  icon?: IconName;
  onPress?: () => void;
  testID?: string;
}

/** A label and its value, in a `Card`. */
export function FactRow({ label, value, note, icon, onPress, testID }: Props): ReactElement {
  const isPlain = typeof value === 'string' || typeof value === 'number';
  return (
    <Row
      left={icon && <Icon name={icon} />}
      title={label}
      subtitle={note}
      value={
        isPlain ? (
          <Text bold color="accent" align="right">
            {value}
          </Text>
        ) : (
          value
        )
      }
      chevron={!!onPress}
      onPress={onPress}
      testID={testID}
    />
  );
}
