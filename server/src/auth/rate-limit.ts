import { createHmac } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';

const WINDOW_SECONDS = 60 * 60;

type RateLimit = {
  /** Counts one request; throws 429 above the limit. */
  consume: () => Promise<void>;
  /** Subtracts one request from the count. */
  refund: () => Promise<void>;
};

function createRateLimitError(retryAfterMs: number): ApiError {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const minutes = Math.ceil(seconds / 60);
  const message = {
    ja: `コードの送信回数が上限に達しました。${minutes}分後にもう一度お試しください。`,
    en: `Too many codes were requested. Please try again in ${minutes} min.`,
    zh: `验证码请求过于频繁，请在${minutes}分钟后重试。`,
    ko: `인증 코드 요청이 너무 많습니다. ${minutes}분 후에 다시 시도해 주세요.`,
  };
  return new ApiError(429, 'rate_limited', message, { headers: { 'Retry-After': String(seconds) } });
}

/** Returns the hourly limit of subject, an email or IP address. All processes share it through PostgreSQL. */
export function createRateLimit(
  { database, config }: Dependencies,
  subject: string,
  requestsPerHour: number,
): RateLimit {
  const key = createHmac('sha256', config.authSecret).update(subject).digest('hex');
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    points: requestsPerHour,
    duration: WINDOW_SECONDS,
  });
  return {
    async consume() {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection.msBeforeNext) : rejection;
      }
    },
    async refund() {
      await limiter.reward(key);
    },
  };
}
