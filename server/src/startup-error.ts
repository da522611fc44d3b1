/** Something that the operator can put right. The command prints its message, without a stack trace. */
export class StartupError extends Error {}

/** Another process has the embedded database open. */
export class FolderInUse extends StartupError {}
