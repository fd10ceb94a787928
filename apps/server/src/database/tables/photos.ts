import type { Generated } from 'kysely';

export interface PhotoTables {
  photo: {
    id: Generated<string>;
    eventId: string;
    /** The event's `version` at upload. */
    sequenceNumber: number;
    uploaderId: string;
    storageId: string;
    /** SHA-256 of the file as it was uploaded. */
    contentHash: string;
    width: number;
    height: number;
    thumbhash: string;
    createdAt: Date;
  };
  /** Files whose row was deleted, or whose upload has not committed. */
  unreferencedImage: {
    storageId: string;
    /** `null` for an avatar. */
    eventId: string | null;
    deleteAfter: Date;
    hasDeletionStarted: Generated<boolean>;
  };
}
