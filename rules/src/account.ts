export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_EMAIL_LENGTH = 254;
export const MAGIC_LINK_MINUTES = 15;

/** One plain address: nothing that mail software could read as a name, a list or a header. */
const EMAIL =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** The form in which addresses are stored and compared: " Ann@Example.org" is ann@example.org. */
export function normalEmail(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

export function isEmail(text: string): boolean {
  const email = normalEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);
}

/**
 * Names an account in what a device stores for it. The ID alone will not do: a server restored
 * from an older backup gives the IDs of later accounts to new people.
 */
export function ownerOf(user: { id: string; createdAt: string }): string {
  return `${user.id}@${user.createdAt}`;
}
