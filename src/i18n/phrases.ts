export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

function omitEmpty(parts: (string | false | null)[]): string[] {
  return parts.filter((part): part is string => Boolean(part));
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return omitEmpty(parts).join(' · ');
}

/** Joins the non-empty `parts` as an English enumeration: "a, b and c". */
export function joinWithAnd(...parts: (string | false | null)[]): string {
  const phrases = omitEmpty(parts);
  return omitEmpty([phrases.slice(0, -1).join(', '), phrases.at(-1) ?? '']).join(' and ');
}
