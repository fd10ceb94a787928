import type { Config } from '@potluck/server/infrastructure/config';
import { renderUnicodeCompact } from 'uqr';
import { listLanAddresses } from './lan-addresses';
import { SENT_MESSAGES_PATH } from './sent-messages-page';

export function printAddresses({ publicUrl, port }: Config, metroPort: number): void {
  const [lanAddress = '127.0.0.1'] = listLanAddresses();
  const expoGoUrl = `exp://${lanAddress}:${metroPort}`;
  console.log(`
${renderUnicodeCompact(expoGoUrl)}

Potluck is running. Press Ctrl-C to stop it.

  App in a browser   ${publicUrl}
  Texts and pushes   http://localhost:${port}${SENT_MESSAGES_PATH}
  Expo Go            ${expoGoUrl} (the QR code above)

No text is really sent: sign-in codes appear here.
`);
}
