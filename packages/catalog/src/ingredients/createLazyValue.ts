/** Returns a getter that calls `createValue` on first use, which keeps the work out of app launch. */
export function createLazyValue<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
