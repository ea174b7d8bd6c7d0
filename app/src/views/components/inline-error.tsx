import type { ReactElement } from 'react';
import { messageOf } from '~/lib/api/error';
import { Text } from './text';

/** Why a write failed, beside the control that made it. Nothing while there is no error. */
export function InlineError({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  return (
    <Text role="alert" size={14} color="fall">
      {typeof error === 'string' ? error : messageOf(error)}
    </Text>
  );
}
