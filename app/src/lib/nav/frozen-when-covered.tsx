import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

const AddHolds = createContext<(count: 1 | -1) => void>(() => {});

/**
 * A covered list has no height in a browser, and would mount every row to fill it. Phones freeze
 * their own screens, after the transition, through `freezeOnBlur`.
 */
export function FrozenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const [holds, setHolds] = useState(0);
  // A tab is frozen twice: by itself, and with all the tabs.
  const addOuterHolds = useContext(AddHolds);
  const addHolds = useCallback(
    (count: 1 | -1) => {
      setHolds(held => held + count);
      addOuterHolds(count);
    },
    [addOuterHolds],
  );
  return (
    <AddHolds value={addHolds}>
      <Freeze freeze={Platform.OS === 'web' && !focused && holds === 0}>{children}</Freeze>
    </AddHolds>
  );
}

/** Puts off freezing while `held`, for what is drawn outside its screen and must go first. */
export function useFreezeHold(held: boolean): void {
  const addHolds = useContext(AddHolds);
  useLayoutEffect(() => {
    if (!held) return;
    addHolds(1);
    return () => addHolds(-1);
  }, [addHolds, held]);
}
