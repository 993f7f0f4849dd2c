export const MEBIBYTE = 1024 * 1024;

/** Applies to one file or zip member. A zip file itself is limited by its expanded size. */
export const MAX_FILE_BYTES = 32 * MEBIBYTE;
export const MAX_FILE_MESSAGES = 100_000;

/** Nested zips count towards the limits of the outermost zip. */
export const MAX_ZIP_MEMBERS = 50_000;
export const MAX_ZIP_EXPANDED_BYTES = 256 * MEBIBYTE;
/** The outermost zip has depth 0. */
export const MAX_ZIP_DEPTH = 2;
