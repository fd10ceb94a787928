import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable } from './endpoint';
import { createEnumSchema, createTextSchema, idSchema } from './fields';

export const MODERATION_ERROR_STATUSES = {
  CANNOT_BLOCK_SELF: 400,
} as const;

export const REPORT_TARGET_TYPES = ['message', 'photo', 'event'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export interface Block {
  id: string;
  displayName: string;
  createdAt: string;
}

export const createReportSchema = object({
  targetType: createEnumSchema(REPORT_TARGET_TYPES).required(),
  targetId: idSchema.required(),
  reason: createTextSchema(MAX_TEXT_LENGTH.reportReason, { isMultiline: true }),
});
export type CreateReportInput = InferType<typeof createReportSchema>;

export const moderationEndpoints = {
  blockParticipant: {
    method: 'PUT',
    path: '/events/:eventId/participants/:participantId/block',
    access: 'session',
    response: declareJsonResponse(),
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'session',
    response: declareJsonResponse<{ blocks: Block[] }>(),
  },
  deleteBlock: {
    method: 'DELETE',
    path: '/blocks/:blockId',
    access: 'session',
    response: declareJsonResponse(),
  },
  createReport: {
    method: 'POST',
    path: '/events/:eventId/reports',
    access: 'participant',
    bodySchema: createReportSchema,
    response: declareJsonResponse(),
  },
} as const satisfies EndpointTable;
