import { type AxiosAdapter, AxiosError } from 'axios';

import type { FakeData } from './FakeData';
import { type FakeRouter, HttpError } from './FakeRouter';

const PUBLIC_PATHS = ['/auth/code', '/auth/verify'];

export interface RecordedRequest {
  method: string;
  path: string;
  query: unknown;
  body: unknown;
  token: string;
}

interface ErrorResponse {
  status: number;
  /** An error body, or HTML to act as a captive portal. */
  body: unknown;
  /** Matched against `METHOD /path`. Without it, every request gets the response. */
  requestPattern?: RegExp;
}

/** An axios adapter that delivers requests to `router`, with switches for network faults. */
export class FakeNetwork {
  /** The requests that reached a route. */
  readonly requests: RecordedRequest[] = [];
  isOffline = false;

  private delayMs = 0;
  private errorResponse: ErrorResponse | null = null;
  private dropsResponses = false;

  constructor(
    readonly data: FakeData,
    protected readonly router: FakeRouter,
  ) {}

  /** Delays each later response; the route itself runs at once. A delay beyond the client's timeout fails. */
  setDelay(delayMs: number) {
    this.delayMs = delayMs;
  }

  setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
  }

  setErrorResponse(errorResponse: ErrorResponse | null) {
    this.errorResponse = errorResponse;
  }

  /** Runs each request, then fails it as if the connection had closed before the response. */
  setResponseLoss(dropsResponses: boolean) {
    this.dropsResponses = dropsResponses;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const { delayMs, dropsResponses } = this;
    if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const { status, body } = this.createResponse({
      method: config.method!.toUpperCase(),
      path: config.url!,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      token: String(config.headers.Authorization).replace('Bearer ', ''),
    });
    const data = typeof body === 'string' ? body : (JSON.stringify(body) ?? '');

    const timeoutMs = config.timeout || Infinity;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
    if (delayMs >= timeoutMs)
      throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ECONNABORTED);
    if (dropsResponses) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return { status, statusText: '', data, headers: { date: new Date().toUTCString() }, config };
  };

  private createResponse(request: RecordedRequest): { status: number; body: unknown } {
    const { method, path, token } = request;
    if (this.errorResponse && (this.errorResponse.requestPattern?.test(`${method} ${path}`) ?? true))
      return this.errorResponse;
    const user = this.data.usersByToken.get(token);
    if (!user && !PUBLIC_PATHS.includes(path))
      return { status: 401, body: { code: 'unauthorized', message: 'Please sign in again.' } };

    this.requests.push(request);
    try {
      const body = this.router.handleRequest(method, path, { ...request, user });
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (error instanceof HttpError) return error;
      throw error;
    }
  }
}
