import type { z } from 'zod';

/** For values that CALL 112 and the crash screen depend on, where nothing may throw. */
export function readOrDefault<Value>(
  read: () => unknown,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Value {
  try {
    return schema.parse(read());
  } catch {
    return defaultValue;
  }
}
