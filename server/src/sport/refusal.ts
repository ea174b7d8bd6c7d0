/** A file that cannot be imported. The message names the place and the cause, for the operator. */
export class FileRefusal extends Error {}

/** For a `catch` that carries on past a bad file, and past nothing else. */
export function asRefusal(error: unknown): FileRefusal {
  if (error instanceof FileRefusal) return error;
  throw error;
}
