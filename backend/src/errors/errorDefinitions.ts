/** Maps a stable error code, which the app translates, to its HTTP status and description. */
export type ErrorDefinitions = Record<string, { status: number; message: string }>;
