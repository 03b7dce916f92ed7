import type { ErrorCode, paths } from '@/api/generated/schema';
import { createAccount } from '@test/fixtures/account';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
    ? Json
    : undefined;

type RequestBody<Operation> = Operation extends { requestBody?: infer Body }
    ? JsonContent<Body>
    : undefined;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

interface RecordedRequest<Body = unknown> {
    params: Record<string, string>;
    query: Record<string, string>;
    headers: Headers;
    signal: AbortSignal;
    body: Body;
}

type Reply<Operation> = SuccessBody<Operation> | Response;

type Handler<Operation> = (
    request: RecordedRequest<RequestBody<Operation>>,
) => Reply<Operation> | Promise<Reply<Operation>>;

export interface FakeApi {
    /** Answers `method` and `path`, an OpenAPI template. It replaces the route's earlier handler. */
    setHandler<M extends Method, Path extends keyof paths>(
        method: M,
        path: Path,
        handler: Handler<paths[Path][M]>,
    ): void;
    /** Returns the requests that the route's handlers received, oldest first. */
    getRequests(method: Method, path: keyof paths): RecordedRequest[];
    /** While false, every request fails without a response. */
    setReachable(isReachable: boolean): void;
}

interface Route {
    method: Method;
    path: string;
    handler: (request: RecordedRequest<never>) => unknown;
    requests: RecordedRequest[];
}

/** Replaces the global `fetch`. A request without a handler gets status 404. */
export function createFakeApi(): FakeApi {
    const routes = new Map<string, Route>();
    let isServerReachable = true;

    globalThis.fetch = async (input, init) => {
        if (!isServerReachable) throw new TypeError('Network request failed');
        return answerRequest([...routes.values()], new Request(input, init));
    };

    const api: FakeApi = {
        setHandler(method, path, handler) {
            routes.set(method + path, {
                method,
                path,
                handler,
                requests: api.getRequests(method, path),
            });
        },
        getRequests: (method, path) => routes.get(method + path)?.requests ?? [],
        setReachable(isReachable) {
            isServerReachable = isReachable;
        },
    };
    api.setHandler('get', '/health', () => new Response());
    api.setHandler('get', '/account', () => createAccount());
    return api;
}

export function createErrorResponse(status: number, code: ErrorCode): Response {
    return Response.json({ code, message: `Fake error with code=${code}` }, { status });
}

/** A handler that never answers. */
export function waitUntilAborted({ signal }: RecordedRequest): Promise<never> {
    return new Promise((_resolve, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', () => reject(signal.reason));
    });
}

async function answerRequest(routes: Route[], request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const candidates = routes.filter(({ method }) => method === request.method.toLowerCase());
    const route =
        candidates.find(({ path }) => path === pathname) ??
        candidates.find(({ path }) => matchPath(path, pathname));
    if (!route) return new Response(null, { status: 404 });

    const bodyText = await request.text();
    const recordedRequest = {
        params: { ...matchPath(route.path, pathname)?.groups },
        query: Object.fromEntries(searchParams),
        headers: request.headers,
        signal: request.signal,
        body: (bodyText ? JSON.parse(bodyText) : undefined) as never,
    };
    route.requests.push(recordedRequest);

    const reply = await route.handler(recordedRequest);
    if (reply instanceof Response) return reply;
    return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
}

function matchPath(template: string, pathname: string): RegExpExecArray | null {
    return new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
}
