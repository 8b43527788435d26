import { finished } from 'node:stream';
import type { Response } from 'express';
import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { authenticateMerchant } from '../auth/service';
import { recordSessionActivity } from '../sessions/queries';
import { markNotificationsRead } from './queries';
import {
  notificationPageSchema,
  notificationQuerySchema,
  notificationRangeSchema,
  notificationUpdateSchema,
  updateQuerySchema,
} from './schemas';
import { getNotificationPage, getNotificationUpdate } from './service';

/** Leaves a slow network 8 of the 20 seconds after which the app gives up on a request. */
const LONG_POLL_TIMEOUT_MS = 12_000;

function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  finished(response, () => controller.abort());
  return controller.signal;
}

export const notificationRoutes = [
  defineMerchantRoute({
    operationId: 'listNotifications',
    summary: 'List the notifications of the inbox, newest first',
    method: 'get',
    path: '/notifications',
    query: notificationQuerySchema,
    response: notificationPageSchema,
    handleRequest: ({ dependencies, merchant, query }) =>
      getNotificationPage(dependencies.database, merchant.accountId, query),
  }),
  defineMerchantRoute({
    operationId: 'waitForNotifications',
    summary: 'Wait up to 12 s for notifications past `after`. Without it, get the current position',
    method: 'get',
    path: '/notifications/updates',
    query: updateQuerySchema,
    response: notificationUpdateSchema,
    handleRequest: async ({ dependencies, merchant, query: { after }, request, response }) => {
      const { database, clock, notificationWatcher } = dependencies;
      const { accountId, sessionId } = merchant;
      await recordSessionActivity(database, sessionId, clock.now());
      if (after !== undefined) {
        await notificationWatcher.waitForChange(
          { accountId, sessionId, sequenceNumber: after },
          LONG_POLL_TIMEOUT_MS,
          createDisconnectSignal(response),
        );
        if (notificationWatcher.isStopped) {
          // The app would send its next poll on this connection, and keep the server from closing.
          response.set('Connection', 'close');
        }
        // The session may have been revoked during the wait.
        await authenticateMerchant(dependencies, request.headers.authorization);
      }
      return getNotificationUpdate(database, accountId, after);
    },
  }),
  defineMerchantRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark an inclusive range of notifications as read',
    method: 'post',
    path: '/notifications/read',
    body: notificationRangeSchema,
    successStatus: 204,
    response: z.void(),
    handleRequest: ({ dependencies: { database, clock }, merchant, body }) =>
      markNotificationsRead(database, merchant.accountId, body, clock.now()),
  }),
];
