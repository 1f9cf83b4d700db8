export function exitWithError(error: unknown): never {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
