import {
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';

type LineType = 'mobile' | 'landline' | 'other';

/** One valid interpretation of typed digits. */
export type PhoneReading = {
  e164: string;
  /** `null` for non-geographic numbers, such as satellite phones. */
  countryCode: string | null;
  lineType: LineType;
};

export type PhoneInputError = 'phoneEmpty' | 'phoneCharacters' | 'phoneShort' | 'phoneInvalid';

type PhoneInputResult =
  | { status: 'invalid'; error: PhoneInputError }
  | {
      status: 'valid';
      /** One reading, or the Italian one followed by the device region's. */
      readings: PhoneReading[];
      /** `null` when the user must choose. */
      defaultReading: PhoneReading | null;
    };

const DEFAULT_REGION = 'IT';
const MAX_INPUT_LENGTH = 100;
/** Emergency and service numbers, such as 112 and 116117, have at most this many digits. */
const MAX_SHORT_CODE_LENGTH = 6;
/** The E.164 limit. The parser accepts longer German numbers, which could not be stored. */
const MAX_DIGIT_COUNT = 15;
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
/**
 * The parser reads Latin, Arabic and Persian digits. It would drop a letter or any other digit, and
 * accept the remaining digits as another number.
 */
const PHONE_TEXT_PATTERN = /^[\s(]*\+?[\d\u0660-\u0669\u06f0-\u06f9\p{Pd}\s()./−]*$/u;

function countDigits(number: string): number {
  return number.replace('+', '').length;
}

function getLineType(phoneNumber: PhoneNumber): LineType {
  const type = phoneNumber.getType();
  if (type === 'MOBILE') return 'mobile';
  return type === 'FIXED_LINE' ? 'landline' : 'other';
}

function parseReading(digits: string, region: CountryCode): PhoneReading | null {
  const phoneNumber = parsePhoneNumberFromString(digits, region);
  if (!phoneNumber?.isValid() || countDigits(phoneNumber.number) > MAX_DIGIT_COUNT) return null;
  return {
    e164: phoneNumber.number,
    countryCode: phoneNumber.country ?? null,
    lineType: getLineType(phoneNumber),
  };
}

/** A visitor's unprefixed number is often a valid Italian one too, so both readings are returned. */
export function parsePhoneInput(input: string, deviceRegion: string | null): PhoneInputResult {
  if (input.length > MAX_INPUT_LENGTH) return { status: 'invalid', error: 'phoneInvalid' };
  const text = input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .replace(/^tel:/i, '');
  if (text === '') return { status: 'invalid', error: 'phoneEmpty' };
  if (!PHONE_TEXT_PATTERN.test(text)) return { status: 'invalid', error: 'phoneCharacters' };

  const digits = parseIncompletePhoneNumber(text);
  if (countDigits(digits) <= MAX_SHORT_CODE_LENGTH)
    return { status: 'invalid', error: 'phoneShort' };

  const italianReading = parseReading(digits, DEFAULT_REGION);
  const regionalReading =
    deviceRegion && isSupportedCountry(deviceRegion) ? parseReading(digits, deviceRegion) : null;

  if (italianReading && regionalReading && italianReading.e164 !== regionalReading.e164) {
    const isChoiceRequired =
      italianReading.lineType === 'landline' && regionalReading.lineType !== 'landline';
    return {
      status: 'valid',
      readings: [italianReading, regionalReading],
      defaultReading: isChoiceRequired ? null : italianReading,
    };
  }
  const reading = italianReading ?? regionalReading;
  if (reading === null) return { status: 'invalid', error: 'phoneInvalid' };
  return { status: 'valid', readings: [reading], defaultReading: reading };
}

function getDefaultReading(input: string, deviceRegion: string | null): PhoneReading | null {
  const result = parsePhoneInput(input, deviceRegion);
  return result.status === 'valid' ? result.defaultReading : null;
}

/** E.164, with +39 when `input` has no prefix; `null` when `input` is not a phone number. */
export function normalizePhoneNumber(input: string): string | null {
  return getDefaultReading(input, null)?.e164 ?? null;
}

export function formatPhoneNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

export type PickedNumber = { text: string; lineType: LineType };

const LINE_TYPE_ORDER = { mobile: 0, other: 1, landline: 2 };

/** An address-book entry's distinct numbers, as typed there, mobiles first. */
export function sortPickedNumbers(texts: string[], deviceRegion: string | null): PickedNumber[] {
  const distinctNumbers = new Map<string, PickedNumber>();
  for (const text of texts) {
    const reading = getDefaultReading(text, deviceRegion);
    distinctNumbers.set(reading?.e164 ?? text, {
      text,
      lineType: reading?.lineType ?? 'other',
    });
  }
  return [...distinctNumbers.values()].sort(
    (first, second) => LINE_TYPE_ORDER[first.lineType] - LINE_TYPE_ORDER[second.lineType],
  );
}
