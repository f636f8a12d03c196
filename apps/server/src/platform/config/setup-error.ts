/** A fault in how the server was set up or called. The command prints it without a stack. */
export class SetupError extends Error {}
