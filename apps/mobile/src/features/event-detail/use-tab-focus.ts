/** A phone has no keyboard focus to move. */
export function useTabFocus(_activeTab: string, _isStripPinned: boolean): void {}

export function focusSelectedTabAfterPaint(): void {}
