import { STATUS_CODES } from 'node:http';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { getLocalizedText } from '../common/localized-text.ts';
import type { Language } from '../common/taxonomy.ts';
import { isDatabaseUnavailableError, isDeletedUserError } from '../database/errors.ts';
import { ApiError, createUnauthorizedError, type Message } from './api-error.ts';
import type { ApiErrorBody } from './openapi.ts';
import { getRequestLanguage } from './request-language.ts';

const RETRY_LATER_MESSAGE = {
  ja: 'ただいまご利用いただけません。しばらくしてからもう一度お試しください。',
  en: 'Something went wrong on our side. Please try again in a moment.',
  zh: '服务暂时不可用，请稍后再试。',
  ko: '지금은 이용할 수 없습니다. 잠시 후 다시 시도해 주세요.',
};

/** The statuses with which Hono's validators and middleware throw. */
const HTTP_EXCEPTIONS = [
  { status: 400, code: 'malformed_request' },
  { status: 403, code: 'forbidden' },
  { status: 413, code: 'payload_too_large' },
  { status: 415, code: 'unsupported_media_type' },
] as const;

/** Classifies any thrown value. The message of an unexpected error never reaches the client. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) {
    const match = HTTP_EXCEPTIONS.find(({ status }) => status === error.status);
    if (match) return new ApiError(match.status, match.code, error.message || (STATUS_CODES[match.status] ?? ''));
  }
  if (isDeletedUserError(error)) return createUnauthorizedError();
  if (isDatabaseUnavailableError(error)) return new ApiError(503, 'service_unavailable', RETRY_LATER_MESSAGE);
  return new ApiError(500, 'internal_error', RETRY_LATER_MESSAGE);
}

export function translateMessage(message: Message, language: Language): string {
  return typeof message === 'string' ? message : getLocalizedText(message, language);
}

export const handleError: ErrorHandler = (error, context) => {
  const { status, code, responseMessage, fieldErrors, headers } = toApiError(error);
  const language = getRequestLanguage(context);
  const body: ApiErrorBody = { code, message: translateMessage(responseMessage, language) };
  if (fieldErrors) {
    body.fieldErrors = Object.fromEntries(
      Object.entries(fieldErrors).map(([path, message]) => [path, translateMessage(message, language)]),
    );
  }
  return context.json(body, status, headers);
};
