import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Session {
  token: string | null;
  /** The server stopped taking the last token. */
  ended: boolean;
}

const KEY = 'autocross.operator';

export const useSession = create<Session>()(
  persist((): Session => ({ token: null, ended: false }), { name: KEY, version: 1 }),
);

// Another tab signed in or out.
addEventListener('storage', ({ key }) => key === KEY && void useSession.persist.rehydrate());
