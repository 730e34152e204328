import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { z } from 'zod';

import { SourceError } from './source-error';

export function readJsonFile<Value>(path: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new SourceError(`${basename(path)}: ${reason}`);
  }
}
