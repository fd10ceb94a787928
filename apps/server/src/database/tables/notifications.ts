export interface NotificationTables {
  pushDevice: {
    token: string;
    userId: string;
    sessionId: string;
    platform: 'ios' | 'android';
    updatedAt: Date;
  };
  smsOptOut: {
    phone: string;
    createdAt: Date;
  };
}
