import { accountSchema, apiErrorSchema, type Credentials, type SignIn, signInSchema } from '@baker/domain';
import { z } from 'zod';

const TIMEOUT_MS = 15_000;

/** `status` is absent when no answer came. */
export class ApiError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export interface ApiClient {
  signUp: (credentials: Credentials) => Promise<SignIn>;
  logIn: (credentials: Credentials) => Promise<SignIn>;
  logOut: (signIn: SignIn) => Promise<void>;
  /** The same sign-in, or a refreshed one, or null once the server says that it has ended. Rejects when unsure. */
  confirm: (signIn: SignIn) => Promise<SignIn | null>;
}

function isUnauthorised(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function createApiClient(baseUrl: string, timeoutMs: number = TIMEOUT_MS): ApiClient {
  async function exchange(path: string, request: RequestInit): Promise<{ status: number; body: unknown }> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(`${baseUrl}${path}`, { ...request, signal: abort.signal });
      const isJson = response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: isJson ? await response.json() : undefined };
    } catch {
      throw new ApiError(
        abort.signal.aborted
          ? 'The server took too long to answer.'
          : 'The server cannot be reached. Check your connection.',
      );
    } finally {
      clearTimeout(timer);
    }
  }

  async function call<Answer>(
    path: string,
    request: RequestInit,
    schema: z.ZodType<Answer>,
  ): Promise<Answer> {
    const { status, body } = await exchange(path, request);
    const answer = schema.safeParse(body);
    if (status < 300 && answer.success) return answer.data;
    const refusal = apiErrorSchema.safeParse(body);
    // A 401 from a Wi-Fi portal or a proxy is not the API's word, so it carries no status.
    throw refusal.success
      ? new ApiError(refusal.data.message, status)
      : new ApiError(`The server gave an unexpected answer (${status}).`);
  }

  function post<Answer>(path: string, body: object, schema: z.ZodType<Answer>): Promise<Answer> {
    const headers = { 'content-type': 'application/json' };
    return call(path, { method: 'POST', headers, body: JSON.stringify(body) }, schema);
  }

  async function checkOrRefresh(signIn: SignIn): Promise<SignIn | null> {
    try {
      await call('/account', { headers: { authorization: `Bearer ${signIn.accessToken}` } }, accountSchema);
      return signIn;
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    try {
      return await post('/auth/refresh', { refreshToken: signIn.refreshToken }, signInSchema);
    } catch (error) {
      if (isUnauthorised(error)) return null;
      throw error;
    }
  }

  // Two refreshes of one token would each get a successor, and only one of those can be kept.
  const underWay = new Map<string, Promise<SignIn | null>>();

  return {
    signUp: (credentials) => post('/auth/signup', credentials, signInSchema),
    logIn: (credentials) => post('/auth/login', credentials, signInSchema),
    async logOut({ refreshToken }) {
      await post('/auth/logout', { refreshToken }, z.unknown());
    },
    confirm(signIn) {
      const { refreshToken } = signIn;
      const answer =
        underWay.get(refreshToken) ?? checkOrRefresh(signIn).finally(() => underWay.delete(refreshToken));
      underWay.set(refreshToken, answer);
      return answer;
    },
  };
}
