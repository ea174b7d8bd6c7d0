import type { Services } from '../services';

export interface PageTitle {
  /** An Express path of the web app, such as `/drivers/:id`. */
  path: string;
  title(params: Record<string, string>, services: Services): Promise<string | undefined>;
}

/** Link previews do not run the app, so the server puts these titles in the page. */
export const pageTitles: PageTitle[] = [];
