/** On a phone, `Touchable` and a modal's backdrop check their own touches. */
export function useDoubleTapGuard(): void {}
