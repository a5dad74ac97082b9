import type { ClientErrorStatusCode, ServerErrorStatusCode } from 'hono/utils/http-status';
import type { LocalizedText } from '../common/localized-text.ts';

/** Technical English for developers, or translations for users, of which Accept-Language selects one. */
export type Message = string | Partial<LocalizedText>;

type ErrorStatus = ClientErrorStatusCode | ServerErrorStatusCode;

type ApiErrorOptions = {
  /** Keyed by the dotted path of the field, such as `name.ja`. */
  fieldErrors?: Record<string, Message>;
  headers?: Record<string, string>;
  cause?: unknown;
};

/** An expected failure, which the error handler sends as `{ code, message, fieldErrors? }`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: ErrorStatus;
  readonly code: string;
  readonly responseMessage: Message;
  readonly fieldErrors?: Record<string, Message>;
  readonly headers?: Record<string, string>;

  constructor(status: ErrorStatus, code: string, responseMessage: Message, options: ApiErrorOptions = {}) {
    super(typeof responseMessage === 'string' ? responseMessage : responseMessage.en, { cause: options.cause });
    this.status = status;
    this.code = code;
    this.responseMessage = responseMessage;
    this.fieldErrors = options.fieldErrors;
    this.headers = options.headers;
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `No ${resource} with id ${id}`);
}

export function createValidationError(fieldErrors: Record<string, Message>): ApiError {
  const message = {
    ja: '入力内容をご確認ください。',
    en: 'Please check what you entered.',
    zh: '请检查输入的内容。',
    ko: '입력한 내용을 확인해 주세요.',
  };
  return new ApiError(422, 'validation_failed', message, { fieldErrors });
}

export function createUnauthorizedError(): ApiError {
  const message = {
    ja: 'もう一度ログインしてください。',
    en: 'Please sign in again.',
    zh: '请重新登录。',
    ko: '다시 로그인해 주세요.',
  };
  return new ApiError(401, 'unauthorized', message);
}

/** For a visitor who refers to an item that is not in the published guide. */
export function createContentNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', {
    ja: 'この情報は現在掲載されていません。',
    en: 'This is no longer in the guide.',
    zh: '指南中已没有此内容。',
    ko: '현재 가이드에 없는 정보입니다.',
  });
}
