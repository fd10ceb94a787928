import { lazy } from 'react';

export default lazy(async () => ({
  default: (await import('../../../../features/chat/chat-screen')).ChatScreen,
}));
