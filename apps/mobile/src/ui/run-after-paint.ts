/** Runs `callback` once the next frame is painted. Returns the function that cancels it. */
export function runAfterPaint(callback: () => void, delayMs = 0): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A frame is painted after its animation frame callbacks.
  const frameId = requestAnimationFrame(() => {
    timer = setTimeout(callback, delayMs);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timer);
  };
}
