/** A file that cannot be imported. The message names the place and the cause, for the operator. */
export class FileRefusal extends Error {}
