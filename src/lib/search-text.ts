/** Longer than any name with its city and province. It bounds the size of the search patterns. */
const MAX_QUERY_LENGTH = 100;

/** Reduces `text` to lower-case ASCII words separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** The normalised words of `query`; none when it is blank or too long to be a name. */
export function splitQuery(query: string): string[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery.length > MAX_QUERY_LENGTH) return [];
  return normalizeText(trimmedQuery).split(' ').filter(Boolean);
}
