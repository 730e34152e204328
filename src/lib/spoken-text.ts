/** Excludes digits that belong to a coordinate, a distance or an accuracy. */
const EMERGENCY_NUMBER_PATTERN = /(?<![\d.,±])(?:112|118|116117)(?![.,]?\d|\s?k?m\b)/g;

/** Separates digits, so that a screen reader does not read a phone number as a quantity. */
export function spellDigits(phoneNumber: string): string {
  return [...phoneNumber.replaceAll(' ', '')].join(' ');
}

export function spellEmergencyNumbers(text: string): string {
  return text.replace(EMERGENCY_NUMBER_PATTERN, spellDigits);
}

export function joinSpokenParts(parts: (string | null | undefined)[]): string {
  return spellEmergencyNumbers(parts.filter(Boolean).join(', '));
}
