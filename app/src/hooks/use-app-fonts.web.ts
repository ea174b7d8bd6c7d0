/** The page itself names a browser's fonts, which are swapped in as they come. */
export const useAppFonts = (): boolean => true;
