export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  sendPushMessages(pushMessages: PushMessage[]): Promise<void>;
}
