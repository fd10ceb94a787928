/** Phones have no window title, and announce a new screen themselves. */
export function useScreenTitle(_title: string): void {}
