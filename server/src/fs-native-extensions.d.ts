declare module 'fs-native-extensions' {
  /** Takes an exclusive lock that lasts until the descriptor is closed, or returns false. */
  export function tryLock(fd: number): boolean;
  export function waitForLockSync(fd: number): void;
}
