/** What macOS, Windows and an open Excel leave in a folder or a zip. */
const CLUTTER = /^(\.|~\$|(thumbs\.db|desktop\.ini|__macosx)$)/i;

/** `path` is from the folder or the zip down. */
export function isClutter(path: string): boolean {
  return path.split(/[\\/]/).some(part => CLUTTER.test(part));
}
