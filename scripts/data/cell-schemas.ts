import { z } from 'zod';

/**
 * What a wrong encoding leaves behind: the replacement character, a question mark, a control
 * character, or UTF-8 read as Windows-1252 (`Ã¬`, `Â°`, `Å¡`, `â€™`) or as Mac Roman (`√¨`).
 */
const BROKEN_CHARACTER = /[\uFFFD?\p{Cc}ÃÂÅ√]|â€/u;

export const textCell = z
  .string()
  .refine(
    (text) => !BROKEN_CHARACTER.test(text),
    'expected text with no broken character (save the file as CSV UTF-8)',
  );

export const requiredTextCell = textCell.min(1, 'expected a value');

export const provinceCell = z.string().regex(/^[A-Z]{2}$/, 'expected two upper-case letters');

export const degreesCell = z
  .string()
  .regex(/^-?\d{1,3}[.,]\d+$/, 'expected decimal degrees such as 45.46420 or 45,46420')
  .transform((text) => Number(text.replace(',', '.')));

export const integerCell = z
  .string()
  .regex(/^\d+$/, 'expected an integer with no thousands separator')
  .transform(Number);

export function createEnumCell<const Value extends string>(values: Value[]): z.ZodType<Value> {
  return z.enum(values, `expected one of ${values.join(', ')}`);
}

/** An empty cell becomes null. */
export function createNullableCell<Value>(cell: z.ZodType<Value>): z.ZodType<Value | null> {
  return z.preprocess((text) => (text === '' ? null : text), cell.nullable());
}
