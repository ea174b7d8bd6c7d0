/** Something the operator can put right. The CLI prints the message alone and exits with 1. */
export class OperatorError extends Error {}
