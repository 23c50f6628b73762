/** Tells the caller how far a task has come. */
export type Report = (progress: { stage: string; done: number; total: number }) => void;

/** What goes in and comes out is copied between threads, so it is plain data. A `Buffer` arrives as a `Uint8Array`. */
export type Task = (input: never, report: Report) => Promise<unknown>;

/** Over in a moment, like drawing a label. Each is loaded on first use, so the main thread never holds its libraries. */
export const QUICK_TASKS = {
  drawChecks: async () => (await import('../payouts/checks/draw')).drawChecks,
  drawLabel: async () => (await import('../labels/local/draw')).drawLabel,
  drawLabelQrCode: async () => (await import('../labels/local/draw')).drawLabelQrCode,
  placeOnLetter: async () => (await import('../labels/letter')).placeOnLetter,
  drawQrCode: async () => (await import('../accounts/qr-code')).drawQrCode,
} satisfies Record<string, () => Promise<Task>>;

/** May take seconds, like reading a large file. These have threads of their own, so that labels never wait for them. */
export const LONG_TASKS = {
  readCollectionFile: async () => (await import('../collection/files/read-file')).readCollectionFile,
} satisfies Record<string, () => Promise<Task>>;
