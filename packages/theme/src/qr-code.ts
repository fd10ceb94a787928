import { renderSVG } from 'uqr';

/** Black on white in both colour schemes, with the margin that scanners need. */
export function renderQrCodeSvg(url: string): string {
  return renderSVG(url, { ecc: 'M', border: 4 });
}
