import { setTimeout as sleep } from 'node:timers/promises';
import type { DevServer } from '../devServer';
import type { OperationContext } from './context';

/** `unknown` is a lost connection or a 5xx: the request may or may not have had its effect. */
export type Outcome<Body> = { kind: 'success'; body: Body } | { kind: 'refusal' | 'unknown' };

export const REQUEST_TIMEOUT_MS = 20_000;
export const RETRY_DELAY_MS = 200;
export const MAX_ATTEMPTS = 12;

/** Sends a POST with `body`, or a GET without it, to one of the servers. */
export async function sendRequest<Body>(
  { serverUrls, merchant, random, counters }: OperationContext,
  path: string,
  body?: object,
): Promise<Outcome<Body>> {
  try {
    const response = await fetch(random.drawItem(serverUrls) + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${merchant.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const content = (await response.json()) as Body & { code?: string };
    counters.incrementCount(`response: ${response.status} ${content.code ?? 'success'}`);
    if (response.ok) {
      return { kind: 'success', body: content };
    }
    return { kind: response.status < 500 ? 'refusal' : 'unknown' };
  } catch {
    counters.incrementCount('response: connection lost');
    return { kind: 'unknown' };
  }
}

/** For requests that are safe to repeat. Returns undefined after a refusal or too many failures. */
export async function sendWithRetries<Body>(
  context: OperationContext,
  path: string,
  body?: object,
): Promise<Body | undefined> {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const outcome = await sendRequest<Body>(context, path, body);
    if (outcome.kind !== 'unknown') {
      return outcome.kind === 'success' ? outcome.body : undefined;
    }
    await sleep(RETRY_DELAY_MS);
  }
  return undefined;
}

export async function runControl<Result>(
  { simulatorUrl }: DevServer,
  path: string,
  body: object,
): Promise<Result> {
  const response = await fetch(`${simulatorUrl}/control${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`control ${path} failed with status ${response.status}`);
  }
  return (await response.json()) as Result;
}
