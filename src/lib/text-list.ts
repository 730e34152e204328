/** "Anna, Marco and Giulia". Hermes has no Intl list formatter. */
export function joinWithConjunction(items: string[], conjunction: string): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return [leadingItems, items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}
