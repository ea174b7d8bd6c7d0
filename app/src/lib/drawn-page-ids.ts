/** Where the server's page holds the screen that it drew, and the replies that it drew it from. */
export const DRAWN_PAGE_ID = 'drawn-page';
export const REPLIES_ID = 'drawn-replies';
