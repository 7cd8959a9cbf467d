/** The code that Expo's native modules put on their errors. */
export const errorCode = (error: unknown) =>
  error instanceof Error && 'code' in error ? error.code : undefined;
