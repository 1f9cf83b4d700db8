import type { Language } from '@gout/domain';
import { emailSchema, verifyRequestSchema, type ErrorCode } from '@gout/protocol';
import { Router, type ErrorRequestHandler, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { deleteAccount } from '../account/deleteAccount';
import type { AppContext } from '../appContext';
import { redeemEmailCode, sendEmailCode } from '../auth/emailCodes';
import { findUser, formatIdentity } from '../auth/users';
import { convertToHttpError } from '../handleError';
import { createRateLimiter, parseFormBody } from '../requestLimits';
import { HOUR_MS } from '../time';
import { getRequestLanguage } from './getRequestLanguage';
import {
  CONFIRM_DELETION_PATH,
  renderCodeForm,
  renderDeletionResult,
  renderEmailForm,
  renderSections,
  type FormError,
} from './renderContent';
import { PAGE_PATHS, renderLayout, type PageName } from './renderLayout';

/** Any other error is reported as invalid input in the form's field. */
const FORM_ERRORS: Partial<Record<ErrorCode, FormError>> = {
  rateLimited: 'rateLimited',
  upstreamError: 'unavailable',
  internalError: 'unavailable',
};

export function createPageRouter(context: AppContext): Router {
  const limitForms = createRateLimiter({ limit: 60, windowMs: HOUR_MS });
  const router = Router();

  function sendPage(
    response: Response,
    pageName: PageName,
    renderContent: (language: Language) => string,
  ): void {
    const language = getRequestLanguage(response.req);
    response.send(renderLayout(pageName, language, renderContent(language), context.settings));
  }

  function createFormErrorHandler(
    renderForm: typeof renderCodeForm,
    fieldError: FormError,
  ): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
      const httpError = convertToHttpError(error);
      const formError = FORM_ERRORS[httpError.code] ?? fieldError;
      const email = z.string().catch('').parse(request.body?.email);
      response.err = httpError;
      response.status(httpError.status);
      sendPage(response, 'deleteAccount', (language) => renderForm(language, email, formError));
    };
  }

  const sendDeletionCode: RequestHandler = async (request, response) => {
    const email = emailSchema.parse(request.body?.email);
    const language = getRequestLanguage(request);
    await sendEmailCode(context, { email, language, purpose: 'deleteAccount', ip: request.ip });
    sendPage(response, 'deleteAccount', () => renderCodeForm(language, email));
  };

  const confirmDeletion: RequestHandler = async (request, response) => {
    const { email, code } = verifyRequestSchema.parse(request.body);
    await redeemEmailCode(context, { email, code, purpose: 'deleteAccount', ip: request.ip });
    const user = await findUser(context.database, formatIdentity('email', email));
    if (user) await deleteAccount(context, user.id);
    sendPage(response, 'deleteAccount', (language) =>
      renderDeletionResult(language, user !== undefined),
    );
  };

  for (const pageName of ['privacy', 'terms'] as const) {
    router.get(PAGE_PATHS[pageName], (_request, response) => {
      sendPage(response, pageName, (language) => renderSections(language, pageName));
    });
  }
  router.get([PAGE_PATHS.deleteAccount, CONFIRM_DELETION_PATH], (_request, response) => {
    sendPage(response, 'deleteAccount', renderEmailForm);
  });
  router.post(
    PAGE_PATHS.deleteAccount,
    parseFormBody,
    limitForms,
    sendDeletionCode,
    createFormErrorHandler(renderEmailForm, 'invalidEmail'),
  );
  router.post(
    CONFIRM_DELETION_PATH,
    parseFormBody,
    limitForms,
    confirmDeletion,
    createFormErrorHandler(renderCodeForm, 'invalidCode'),
  );
  return router;
}
