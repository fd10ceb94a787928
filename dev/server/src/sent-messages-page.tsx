import { splitTextLinks } from '@potluck/domain/text-links';
import { BASE_CSS } from '@potluck/server/pages/document/base-styles';
import { createStyleSheet } from '@potluck/server/pages/document/inline-source';
import { sendPage } from '@potluck/server/pages/document/send-page';
import type { FastifyInstance } from 'fastify';
import type { FakePushSender } from './fakes/fake-push-sender';
import type { FakeSmsSender } from './fakes/fake-sms-sender';

export const SENT_MESSAGES_PATH = '/dev';

const MAX_LISTED_MESSAGE_COUNT = 100;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const STYLE_SHEET = createStyleSheet(
  BASE_CSS,
  '.card { gap: 4px; white-space: pre-wrap } header { display: flex; justify-content: space-between; align-items: center }',
);

function MessageList({
  title,
  messages,
}: {
  title: string;
  messages: { recipient: string; text: string }[];
}) {
  return (
    <>
      <h2>{title}</h2>
      {messages.length === 0 && <p class="muted">None since the server started.</p>}
      {messages
        .slice(-MAX_LISTED_MESSAGE_COUNT)
        .reverse()
        .map(({ recipient, text }) => (
          <article class="card">
            <p class="muted">To {recipient}</p>
            <p>
              {splitTextLinks(text).map((segment) =>
                segment.url ? <a href={segment.url}>{segment.text}</a> : segment.text,
              )}
            </p>
          </article>
        ))}
    </>
  );
}

/** Lists what the fake senders accepted. It shows sign-in codes, so only this machine may read it. */
export function registerSentMessagesPage(
  app: FastifyInstance,
  { smsSender, pushSender }: { smsSender: FakeSmsSender; pushSender: FakePushSender },
): void {
  app.get(SENT_MESSAGES_PATH, (request, reply) => {
    if (!LOOPBACK_ADDRESSES.includes(request.ip)) return reply.callNotFound();
    return sendPage(reply, {
      title: 'Texts and pushes',
      styleSheet: STYLE_SHEET,
      body: (
        <main class="content">
          <header>
            <h1>Texts and pushes</h1>
            <a class="button tonal" href={SENT_MESSAGES_PATH}>
              Refresh
            </a>
          </header>
          <MessageList
            title="Texts"
            messages={smsSender.sentMessages.map(({ to, body }) => ({ recipient: to, text: body }))}
          />
          <MessageList
            title="Pushes"
            messages={pushSender.sentMessages.map(({ token, title, body }) => ({
              recipient: token,
              text: `${title}\n${body}`,
            }))}
          />
        </main>
      ),
    });
  });
}
