/** The chunk ID and the three high bytes of its length, which is 6. */
export const HEADER_SIGNATURE = 'MThd\0\0\0';
export const TRACK_SIGNATURE = 'MTrk';
export const META_STATUS = 0xff;
export const END_OF_TRACK_TYPE = 0x2f;
export const TEMPO_TYPE = 0x51;
export const DEFAULT_MICROSECONDS_PER_BEAT = 500_000;
