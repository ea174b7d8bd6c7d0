import type { ReactElement } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

const HIDDEN = {
  opacity: 0,
  pointerEvents: 'none',
  ...(Platform.OS === 'web' && { visibility: 'hidden' }),
} as ViewStyle;

/** Keeps its room and its scroll position while it is out of sight and out of reach. */
export function Concealed({ when, style, ...view }: ViewProps & { when: boolean }): ReactElement {
  return <View aria-hidden={when} style={[style, when && HIDDEN]} {...view} />;
}
