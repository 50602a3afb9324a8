// Half of a frame at 60 Hz.
const TIME_SLICE_MS = 8;

let sliceStartMs = 0;

/** Releases the JavaScript thread if the current time slice has ended. */
export async function yieldThread(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartMs = performance.now();
}
