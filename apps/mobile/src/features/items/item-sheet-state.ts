/** Which sheet the Items tab shows. It holds ids, so an open sheet follows live changes. */
export type ItemSheetState =
  | { type: 'addItem' }
  | { type: 'template' }
  | { type: 'itemDetail' | 'editItem' | 'editClaimedItem' | 'claimantPicker'; itemId: string }
  | { type: 'claim'; itemId: string; participantId: string };

export type OpenItemSheet = (sheet: ItemSheetState) => void;
