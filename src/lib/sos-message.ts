import { formatCoordinates } from './coordinates';
import { formatClockTime, formatIsoDate } from './date-time';
import { buildMapUrl } from './links';
import { isFixFresh, type PositionFix } from './position-fix';

type SosPhrases = {
  help: string;
  currentPosition: string;
  lastKnownPosition: string;
  noPosition: string;
  map: string;
  signature: string;
  helpInOtherLanguage: string;
};

function describePosition(fix: PositionFix, nowMs: number, phrases: SosPhrases): string {
  const isFresh = isFixFresh(fix, nowMs);
  const takenAt = new Date(fix.takenAt);
  const label = isFresh ? phrases.currentPosition : phrases.lastKnownPosition;
  const accuracy = fix.accuracyM === null ? '' : `±${Math.ceil(fix.accuracyM)} m, `;
  const date = isFresh ? '' : `${formatIsoDate(takenAt)} `;
  const details = `${accuracy}${date}${formatClockTime(takenAt)}`;
  return `${label} ${formatCoordinates(fix, ',')} (${details}). ${phrases.map} ${buildMapUrl(fix)}`;
}

/**
 * `±` forces UCS-2 encoding, so the result must fit 201 characters (three SMS segments).
 * A line break follows the URL, because messaging apps include a period in the link.
 */
export function buildSosMessage(
  fix: PositionFix | null,
  nowMs: number,
  phrases: SosPhrases,
): string {
  const position = fix === null ? phrases.noPosition : describePosition(fix, nowMs, phrases);
  return [`${phrases.help} ${position}`, phrases.signature, phrases.helpInOtherLanguage].join('\n');
}
