import { z } from '@hono/zod-openapi';
import type { LocalizedText } from '../common/localized-text.ts';
import type { Message } from './api-error.ts';

const REQUIRED_MESSAGE: LocalizedText = {
  ja: '入力してください。',
  en: 'This field is required.',
  zh: '此项为必填项。',
  ko: '필수 입력 항목입니다.',
};

const INVALID_MESSAGE: LocalizedText = {
  ja: '正しい形式で入力してください。',
  en: 'This value is not valid.',
  zh: '请输入有效的内容。',
  ko: '올바른 형식으로 입력해 주세요.',
};

const EMPTY_INPUTS: unknown[] = [undefined, null, ''];
const EMPTY_INPUT_ISSUE_MESSAGE = 'Required';

// Zod shows an issue's input only to an error map.
z.config({ customError: ({ input }) => (EMPTY_INPUTS.includes(input) ? EMPTY_INPUT_ISSUE_MESSAGE : undefined) });

function getMaximumMessage({ origin, maximum }: z.core.$ZodIssueTooBig): LocalizedText {
  const limit = String(maximum);
  switch (origin) {
    case 'string':
      return {
        ja: `${limit}文字以内で入力してください。`,
        en: `Use at most ${limit} characters.`,
        zh: `最多可输入${limit}个字符。`,
        ko: `${limit}자 이내로 입력해 주세요.`,
      };
    case 'array':
      return {
        ja: `${limit}件以内にしてください。`,
        en: `Add no more than ${limit}.`,
        zh: `最多可添加${limit}项。`,
        ko: `${limit}개까지 추가할 수 있습니다.`,
      };
    default:
      return {
        ja: `${limit}以下の値を入力してください。`,
        en: `Enter ${limit} or less.`,
        zh: `请输入不大于${limit}的值。`,
        ko: `${limit} 이하의 값을 입력해 주세요.`,
      };
  }
}

function getMinimumMessage({ origin, minimum }: z.core.$ZodIssueTooSmall): LocalizedText {
  const limit = String(minimum);
  switch (origin) {
    case 'string':
      return INVALID_MESSAGE;
    case 'array':
      return {
        ja: `${limit}件以上にしてください。`,
        en: `Add at least ${limit}.`,
        zh: `请至少添加${limit}项。`,
        ko: `${limit}개 이상 추가해 주세요.`,
      };
    default:
      return {
        ja: `${limit}以上の値を入力してください。`,
        en: `Enter ${limit} or more.`,
        zh: `请输入不小于${limit}的值。`,
        ko: `${limit} 이상의 값을 입력해 주세요.`,
      };
  }
}

type CustomIssueParams = { message?: Message };

function getIssueMessage(issue: z.core.$ZodIssue): Message {
  if (issue.code !== 'custom' && issue.message === EMPTY_INPUT_ISSUE_MESSAGE) return REQUIRED_MESSAGE;
  switch (issue.code) {
    case 'too_big':
      return getMaximumMessage(issue);
    case 'too_small':
      return getMinimumMessage(issue);
    case 'custom': {
      const params: CustomIssueParams | undefined = issue.params;
      return params?.message ?? INVALID_MESSAGE;
    }
    default:
      return INVALID_MESSAGE;
  }
}

// Bounds the response to a body with thousands of invalid array items.
const MAX_ISSUE_COUNT = 100;

/**
 * Returns the first message of each invalid field, keyed by its dotted path. A refinement supplies its own with
 * `.refine(check, { params: { message: { ja, en } } })`.
 */
export function getFieldErrors(error: z.core.$ZodError): Record<string, Message> {
  const fieldErrors: Record<string, Message> = {};
  for (const issue of error.issues.slice(0, MAX_ISSUE_COUNT)) {
    fieldErrors[issue.path.join('.')] ??= getIssueMessage(issue);
  }
  return fieldErrors;
}
