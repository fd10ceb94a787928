/** A phone's screen reader chooses the next element itself. */
export function useFocusRecovery(): void {}
