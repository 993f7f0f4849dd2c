/** On phones Skia is linked into the app, so there is nothing to fetch. */
export async function loadSkia(): Promise<void> {}
