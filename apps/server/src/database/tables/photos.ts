import type { Generated } from 'kysely';

export interface PhotoTables {
  photo: {
    id: Generated<string>;
    eventId: string;
    /** The event's `version` at upload. */
    sequenceNumber: number;
    uploaderId: string;
    storageId: string;
    contentHash: string;
    width: number;
    height: number;
    thumbhash: string;
    createdAt: Date;
  };
}
