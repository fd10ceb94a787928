/** A phone needs no guard: `Modal` receives Android's back button and covers iOS's back swipe. */
export function useNavigationGuard(_isEnabled: boolean, _onBlocked: () => void): void {}
