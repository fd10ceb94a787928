import { formatPhoneNumber } from '@potluck/domain/phone-number';
import type { Config } from '@potluck/server/infrastructure/config/config';
import { renderUnicodeCompact } from 'uqr';
import { DEMO_PEOPLE } from './demo/demo-people';
import { listLanAddresses } from './lan-addresses';
import { SENT_MESSAGES_PATH } from './sent-messages-page';

export function printAddresses({ publicUrl, port }: Config, metroPort: number): void {
  const [lanAddress = '127.0.0.1'] = listLanAddresses();
  const expoGoUrl = `exp://${lanAddress}:${metroPort}`;
  const { alex, noor } = DEMO_PEOPLE;
  console.log(`
${renderUnicodeCompact(expoGoUrl)}

Potluck is running. Press Ctrl-C to stop it.

  App in a browser   ${publicUrl}
  Texts and pushes   http://localhost:${port}${SENT_MESSAGES_PATH}
  Expo Go            ${expoGoUrl} (the QR code above)

  Demo host          ${formatPhoneNumber(alex.phone)} (${alex.name})
  Demo guest         ${formatPhoneNumber(noor.phone)} (${noor.name})

Sign in with one of these numbers, or with any other for a new account.
No text is really sent: sign-in codes appear here.
Expo Go on an iPhone needs an Expo account: see docs/phone-builds.md.
`);
}
