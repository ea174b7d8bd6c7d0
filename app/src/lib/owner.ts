/**
 * Names an account in what the phone stores for it. The ID alone will not do: a server restored
 * from an older backup gives the IDs of later accounts to new people.
 */
export function ownerOf(user: { id: string; createdAt: string }): string {
  return `${user.id}@${user.createdAt}`;
}
