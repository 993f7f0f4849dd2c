/** Fetches CanvasKit, which must be loaded before the Skia package is imported. */
export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
}
