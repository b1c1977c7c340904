/** Settles like `promise`, or resolves to null after `timeoutMs`. For device APIs that have no timeout option. */
export function resolveWithin<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
