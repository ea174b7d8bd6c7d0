import type { ReactElement } from 'react';
import { SignInGate } from '~/views/components/sign-in-gate';

export function HomeScreen(): ReactElement {
  return <SignInGate reason="claim">{null}</SignInGate>;
}
