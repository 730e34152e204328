/** Settles like `operation`, or rejects after `timeoutMs`. The operation is not cancelled. */
export async function runWithTimeout<Result>(
  operation: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([operation(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to whether `operation` succeeded within `timeoutMs`. Never rejects. */
export function tryWithTimeout(
  operation: () => Promise<unknown>,
  timeoutMs: number,
): Promise<boolean> {
  return runWithTimeout(operation, timeoutMs).then(
    () => true,
    () => false,
  );
}
