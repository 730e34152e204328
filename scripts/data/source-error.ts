/** A fault in a source file, which the maintainer can fix. The message has one line a problem. */
export class SourceError extends Error {}
