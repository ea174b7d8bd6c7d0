import { useRef } from 'react';
import type { NativeTouchEvent, ViewProps } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '~/lib/double-tap';

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

const touchOf = ({ pageX, pageY, timestamp }: Touch): Touch => ({ pageX, pageY, timestamp });
const isNear = (a: Touch, b: Touch): boolean =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= DOUBLE_TAP_REACH;

/**
 * Props for the root view. It takes the second half of a double tap itself, so that it reaches
 * neither the same control nor the row or screen that has taken its place.
 */
export function useTapGuard(): ViewProps {
  const began = useRef<Touch>(null);
  const lastTap = useRef<Touch>(null);
  return {
    onStartShouldSetResponderCapture({ nativeEvent: touch }) {
      const tap = lastTap.current;
      const isSecond =
        !!tap && touch.timestamp - tap.timestamp < DOUBLE_TAP_MS && isNear(tap, touch);
      began.current = isSecond ? null : touchOf(touch);
      return isSecond;
    },
    onTouchEnd({ nativeEvent: touch }) {
      if (began.current && isNear(began.current, touch)) lastTap.current = touchOf(touch);
    },
  };
}
