/** Formats an integer with thousands separators: 4104 becomes "4,104". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 entry", "12,948 entries". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = pluralizeNoun(singular),
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function pluralizeNoun(singular: string): string {
  if (/[^aeiou]y$/.test(singular)) return `${singular.slice(0, -1)}ies`;
  return /(ch|s|x)$/.test(singular) ? `${singular}es` : `${singular}s`;
}

/** Formats a size exactly below 100,000 bytes, since message lengths identify formats, and rounded above. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 100_000) return `${formatInteger(byteCount)} B`;
  if (byteCount < 999_500) return `${Math.round(byteCount / 1000)} KB`;
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

/** Formats a duration: "80 ms", "2.0 s", "13 min 20 s". */
export function formatDuration(durationMs: number): string {
  if (durationMs < 999.5) return `${Math.round(durationMs)} ms`;
  if (durationMs < 59_950) return `${(durationMs / 1000).toFixed(1)} s`;
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

export function countMessageBytes(messages: readonly { bytes: Uint8Array }[]): number {
  return messages.reduce((byteCount, { bytes }) => byteCount + bytes.length, 0);
}

const MAX_LISTED_COUNT = 4;

/** Returns "A, B, C, D and 28 more". */
export function formatShortList(items: readonly string[]): string {
  const text = items.slice(0, MAX_LISTED_COUNT).join(', ');
  return items.length > MAX_LISTED_COUNT
    ? `${text} and ${formatInteger(items.length - MAX_LISTED_COUNT)} more`
    : text;
}

/** Joins the parts that are present: "DX7 · 32 voices". */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
