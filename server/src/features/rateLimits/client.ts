import type { Request } from 'express';
import { DEVICE_TOKEN_HEADER } from '../../http/caller.js';
import type { RateLimit, RateLimitCounter } from './rateLimit.js';

/** What identifies the sender of a request that needs no credential. */
export interface Client {
  /** Unverified, and absent from a browser's requests: the address limit bounds a client that omits it. */
  deviceToken: string | undefined;
  ipAddress: string | undefined;
}

export interface ClientLimits {
  name: string;
  windowSec: number;
  maxByDevice: number;
  /** A far ceiling: a mosque's Wi-Fi or a mobile carrier puts many people behind one address. */
  maxByIpAddress: number;
}

export function getClient(request: Request): Client {
  return {
    deviceToken: request.get(DEVICE_TOKEN_HEADER),
    ipAddress: request.ip,
  };
}

export function listClientCounters(
  { name, windowSec, maxByDevice, maxByIpAddress }: ClientLimits,
  { deviceToken, ipAddress }: Client,
): RateLimitCounter[] {
  const createLimit = (suffix: string, maxAttempts: number): RateLimit => ({
    name: name + suffix,
    maxAttempts,
    windowSec,
  });
  return [
    [createLimit('ByDevice', maxByDevice), deviceToken],
    [createLimit('ByIpAddress', maxByIpAddress), ipAddress],
  ];
}
