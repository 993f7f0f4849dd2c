/** Only a browser receives dropped files. Phones hand files over through "Open in Sevenbit". */
export function FileDropZone(): null {
  return null;
}
