import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination';
import { NOTIFICATION_TYPES } from './queries';

const notificationTypeSchema = z.enum(NOTIFICATION_TYPES).meta({ id: 'NotificationType' });

const notificationSchema = z
  .object({
    id: z.string(),
    sequenceNumber: z.int().describe("Counts the account's notifications from 1, without gaps"),
    type: notificationTypeSchema,
    subjectId: z.uuid().nullable(),
    amountCents: z.int().nullable(),
    label: z.string().nullable(),
    isRead: z.boolean(),
    occurredAt: z.date(),
  })
  .meta({ id: 'AccountNotification' });
export type AccountNotification = z.infer<typeof notificationSchema>;

const sequenceNumberTextSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const notificationQuerySchema = pageQuerySchema.extend({
  cursor: sequenceNumberTextSchema.optional(),
});
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const notificationPageSchema = z
  .object({
    items: z.array(notificationSchema),
    nextCursor: z.string().nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'NotificationPage' });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const updateQuerySchema = z.object({
  after: z.coerce.number().int().min(0).optional(),
});

export const notificationUpdateSchema = z
  .object({
    items: z.array(notificationSchema).describe('The newest 100 at most, newest first'),
    newCount: z.int(),
    lastSequenceNumber: z.int().describe('The `after` of the next request'),
  })
  .meta({ id: 'NotificationUpdate' });
export type NotificationUpdate = z.infer<typeof notificationUpdateSchema>;

export const notificationRangeSchema = z
  .object({ firstSequenceNumber: z.int().min(1), lastSequenceNumber: z.int().min(1) })
  .meta({ id: 'NotificationRange' });
export type NotificationRange = z.infer<typeof notificationRangeSchema>;
