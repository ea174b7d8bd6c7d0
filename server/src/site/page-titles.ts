import type { Services } from '../services';
import { idInput } from '../http/schemas';

export interface PageTitle {
  /** An Express path of the web app, such as `/drivers/:id`. */
  path: string;
  title(params: Record<string, string>, services: Services): Promise<string | undefined>;
}

async function nameOf(
  id: string | undefined,
  { publisher }: Services,
): Promise<string | undefined> {
  return (await publisher.archive()).driver(idInput.parse(id))?.name;
}

/** Link previews do not run the app, so the server puts these titles in the page. */
export const pageTitles: PageTitle[] = [
  { path: '/drivers/:id', title: ({ id }, services) => nameOf(id, services) },
  {
    path: '/drivers/:id/compare/:otherId',
    async title({ id, otherId }, services) {
      const [first, second] = [await nameOf(id, services), await nameOf(otherId, services)];
      return first && second && `${first} vs ${second}`;
    },
  },
];
