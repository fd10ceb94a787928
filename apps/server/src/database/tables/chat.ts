export interface ChatTables {
  chatMessage: {
    id: string;
    eventId: string;
    sequenceNumber: number;
    authorId: string;
    /** Empty once the message is deleted. */
    body: string;
    isViaLink: boolean;
    deletedInEventVersion: number | null;
    createdAt: Date;
  };
}
