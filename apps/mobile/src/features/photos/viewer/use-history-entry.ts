/** A phone needs no entry: `Modal` receives Android's back button. */
export function useHistoryEntry(_onBack: () => void): void {}
