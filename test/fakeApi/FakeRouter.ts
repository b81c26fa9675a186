import type { ErrorBody, User } from '@/types/api';
import type { paths } from '@/types/generated/schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<Body> = { content: { 'application/json': Body } };

interface RouteRequest<Operation> {
  params: Operation extends { parameters: { path: infer Params } } ? Params : never;
  query: Operation extends { parameters: { query?: infer Query } } ? NonNullable<Query> : never;
  body: Operation extends { requestBody: JsonContent<infer Body> } ? Body : never;
  /** The caller. Absent on the sign-in routes. */
  user: User;
  token: string;
}

type RouteResponse<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

/** Thrown by a route to respond with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function requireFound<Value>(value: Value | undefined, code: string, message: string): Value {
  if (value === undefined) throw new HttpError(404, { code, message });
  return value;
}

/** Routes whose paths, requests and responses are checked against the generated schema. */
export class FakeRouter {
  private readonly routes: { method: string; pattern: RegExp; handler: (request: any) => unknown }[] = [];

  addRoute<Path extends keyof paths, RouteMethod extends Method>(
    method: RouteMethod,
    path: Path,
    handler: (request: RouteRequest<paths[Path][RouteMethod]>) => RouteResponse<paths[Path][RouteMethod]>,
  ) {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, (_, name) => `(?<${name}>[^/]+)`)}$`);
    this.routes.push({ method: method.toUpperCase(), pattern, handler });
  }

  handleRequest(method: string, path: string, request: { query: unknown; body: unknown; user?: User }) {
    const route = this.routes.find(
      (candidate) => candidate.method === method && candidate.pattern.test(path),
    );
    const { handler, pattern } = requireFound(
      route,
      'not_found',
      `The fake API has no route ${method} ${path}`,
    );
    return handler({ ...request, params: pattern.exec(path)?.groups });
  }
}
