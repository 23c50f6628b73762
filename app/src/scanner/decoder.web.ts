import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => wasmUrl };

/** Left alone, expo-camera fetches its decoder from another host, and reads nothing where that fails. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would remember the failure.
    purgeZXingModule();
    throw error;
  }
}
