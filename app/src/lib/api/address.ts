import { Platform } from 'react-native';

/** The web app is served by its server. A phone build is told the address when it is made. */
export const SERVER_URL =
  Platform.OS === 'web'
    ? location.origin
    : (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
