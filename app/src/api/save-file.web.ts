const TIME_TO_SAVE_MS = 60_000;

export async function saveFile(bytes: ArrayBuffer, filename: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = filename;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_SAVE_MS);
}

/** What a browser has saved is the user's own, and out of our reach. */
export function forgetSavedFiles(): void {}
