// A value that holds many records gives each its own checksum, so that damage to one does not cost the others.
const RECORD_START = '\x1e';
const FIELD_SEPARATOR = '\t';
const MAX_FIELD_COUNT = 16;

/** The checksum, the fields that it covers, and the derived field if there is one. */
export type StoredRecord = readonly string[];

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of text, in hexadecimal. */
function computeChecksum(text: string): string {
  const { imul } = Math;
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16);
}

/** No field may contain a tab or U+001E. The checksum omits derivedField, which can be computed again. */
export function encodeRecord(fields: readonly string[], derivedField = ''): string {
  const text = fields.join(FIELD_SEPARATOR);
  return RECORD_START + [computeChecksum(text), text, derivedField].join(FIELD_SEPARATOR);
}

/** Splits a value that has passed its own checksum. Returns null if text is not a sequence of records. */
export function splitRecords(text: string): StoredRecord[] | null {
  const records = text.split(RECORD_START);
  return records.shift() === '' ? records.map((record) => record.split(FIELD_SEPARATOR)) : null;
}

/** Returns the records of a damaged value that match their checksums, without their derived fields. */
export function salvageRecords(rawText: string): StoredRecord[] {
  return rawText.split(RECORD_START).flatMap((record) => {
    const fields = record.split(FIELD_SEPARATOR, MAX_FIELD_COUNT);
    for (let end = 2; end <= fields.length; end++) {
      if (computeChecksum(fields.slice(1, end).join(FIELD_SEPARATOR)) === fields[0])
        return [fields.slice(0, end)];
    }
    return [];
  });
}
