import { chatEndpoints } from '@potluck/contract/chat';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { deleteMessage } from './delete-message';
import { listMessages } from './list-messages';
import { sendMessage } from './send-message';
import { updateChatState } from './update-chat-state';

export const chatFeature: Feature = {
  routes: [
    defineRoute(chatEndpoints.listMessages, ({ context, caller, query }) =>
      listMessages(context, caller, query),
    ),
    defineRoute(chatEndpoints.sendMessage, ({ context, caller, body }) =>
      sendMessage(context, caller, body),
    ),
    defineRoute(chatEndpoints.deleteMessage, ({ context, caller, params }) =>
      deleteMessage(context, caller, params.messageId),
    ),
    defineRoute(chatEndpoints.updateChatState, async ({ context, caller, body }) => {
      await updateChatState(context, caller, body);
      return {};
    }),
  ],
};
