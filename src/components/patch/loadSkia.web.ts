let pendingLoad: Promise<void> | null = null;

async function loadCanvasKit(): Promise<void> {
  // Without WebGL, Skia throws from a layout handler, where the error cannot be caught.
  if (!document.createElement('canvas').getContext('webgl')) throw new Error('WebGL is not available');
  // LoadSkiaWeb never retries after its own fetch has failed, so it is given the fetched file.
  const response = await fetch('/canvaskit.wasm');
  if (!response.ok) throw new Error(`Fetching canvaskit.wasm failed with status ${response.status}`);
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  const wasmUrl = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  URL.revokeObjectURL(wasmUrl);
}

/** Loads CanvasKit, which must be ready before the Skia package is imported. */
export function loadSkia(): Promise<void> {
  pendingLoad ??= loadCanvasKit().catch((error: unknown) => {
    pendingLoad = null;
    throw error;
  });
  return pendingLoad;
}
