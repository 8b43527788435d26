import { definePublicRoute, getClientAddress } from '../../http/route';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { sessionTokenSchema } from '../auth/schemas';
import { merchantSchema } from '../merchants/schemas';
import { getProfile } from '../merchants/service';
import { applicationRequestSchema, registrationRequestSchema } from './schemas';
import { registerMerchant, submitApplication, updateApplication } from './service';

const APPLICATION_ERROR_CODES = [
  'invalid_person_name',
  'invalid_company_name',
  'invalid_date',
  'future_date',
  'underage',
  'email_taken',
  'tax_id_taken',
  'rate_limited',
] as const;

export const registrationRoutes = [
  definePublicRoute({
    operationId: 'registerMerchant',
    summary: 'Create a draft application and sign in to it',
    method: 'post',
    path: '/auth/register',
    body: registrationRequestSchema,
    successStatus: 201,
    response: sessionTokenSchema,
    errorCodes: APPLICATION_ERROR_CODES,
    handleRequest: ({ dependencies, body, request }) =>
      registerMerchant(dependencies, body, getClientAddress(request)),
  }),
  defineMerchantRoute({
    operationId: 'updateApplication',
    summary: 'Replace the data of a draft or rejected application',
    method: 'put',
    path: '/application',
    body: applicationRequestSchema,
    response: merchantSchema,
    errorCodes: [...APPLICATION_ERROR_CODES, 'application_not_editable'],
    handleRequest: async ({ dependencies, merchant, body, request }) => {
      await updateApplication(dependencies, merchant.id, body, getClientAddress(request));
      return getProfile(dependencies, merchant);
    },
  }),
  defineMerchantRoute({
    operationId: 'submitApplication',
    summary: 'Send a draft or rejected application for review',
    method: 'post',
    path: '/application/submit',
    response: merchantSchema,
    errorCodes: ['application_not_editable', 'documents_missing', 'tax_id_taken'],
    handleRequest: async ({ dependencies, merchant }) => {
      await submitApplication(dependencies, merchant.id);
      return getProfile(dependencies, merchant);
    },
  }),
];
