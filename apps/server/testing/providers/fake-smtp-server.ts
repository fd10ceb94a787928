import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * Starts a loopback SMTP server. `environment` points the real adapter at it. While
 * `provider.fault` is `'hang'`, it sends no greeting.
 */
export async function startFakeSmtpServer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, done) {
      if (provider.fault !== 'hang') done();
    },
    onRcptTo({ address }, _session, done) {
      const responseCode = provider.responseCodeByAddress.get(address);
      done(responseCode && Object.assign(new Error(`${address} refused`), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const mail = await PostalMime.parse(await buffer(stream));
      const recipients = envelope.rcptTo.map(({ address }) => address);
      provider.acceptedMails.push({ ...mail, recipients });
      done();
    },
  });
  // A client that times out or is killed resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const provider = {
    fault: null,
    acceptedMails: [],
    responseCodeByAddress: new Map(),
    environment: {
      SMS_TRANSPORT: 'smtp',
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      SMTP_FROM: 'Potluck <sms@potluck.example>',
      SMS_GATEWAY_ADDRESS_TEMPLATE: '{e164Digits}@sms.example',
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return provider;
}
