import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { ProblemError } from './problem';

/** Returns a function that counts one request for `key` in this process, and throws above the limit. */
export function createRateLimiter(requestsPerMinute: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (key) => {
    await limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new ProblemError('rate_limited', `Exceeded requestsPerMinute=${requestsPerMinute}`, {
        headers: { 'Retry-After': String(Math.ceil(msBeforeNext / 1000)) },
      });
    });
  };
}
