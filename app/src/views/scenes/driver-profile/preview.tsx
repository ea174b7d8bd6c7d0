/** A phone answers a tap by sliding the next screen in, so only a browser needs a preview. */
export function ProfilePreview(): null {
  return null;
}
