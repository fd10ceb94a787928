import { BASE_CSS } from '../document/base-styles';
import { createInlineSource, createStyleSheet, type InlineSource } from '../document/inline-source';

// 7.2 inches is the width that both A4 and US Letter leave inside the page margins.
const PRINT_CSS = `
  @page { margin: .5in }
  body { max-width: calc(7.2in + 32px); padding: 16px; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  header { display: flex; align-items: center; justify-content: space-between; gap: 16px; margin-bottom: 20px }
  @media print { body { max-width: 7.2in; padding: 0; background: none } .screen-only { display: none } }
`;

export const PRINT_SCRIPT = createInlineSource(
  "document.getElementById('print-button').onclick=()=>print()",
);

export function createPrintStyleSheet(pageCss: string): InlineSource {
  return createStyleSheet(BASE_CSS, pageCss, PRINT_CSS);
}

export function PrintButton() {
  return (
    <button id="print-button" type="button" class="primary screen-only">
      Print
    </button>
  );
}
