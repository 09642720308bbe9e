/** A file cannot be imported at all. `message` is worded for the user. */
export class UnreadableFileError extends Error {}
