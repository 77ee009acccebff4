import {
  type EntitlementResponse,
  entitlementResponseSchema,
  type Language,
  type LiveState,
  signInResponseSchema,
  type SpectatorSessionRequest,
  type SpectatorSessionResponse,
  spectatorSessionResponseSchema,
  type SpectatorView,
  spectatorViewSchema,
} from '@wristpoint/domain';
import {z} from 'zod';

import type {AppServices} from '../AppServices';
import type {ApiResult} from './apiResult';
import {parseResponse} from './parseResponse';

const REQUEST_TIMEOUT_MS = 10_000;

const ignoredBodySchema = z.unknown();

/** The backend's routes. No method rejects: a failure is an `ApiResult` too. */
export interface ApiClient {
  requestSignInCode(email: string): Promise<ApiResult>;
  verifySignInCode(
    email: string,
    code: string,
  ): Promise<ApiResult<{token: string}>>;
  revokeToken(): Promise<ApiResult>;
  deleteAccount(): Promise<ApiResult>;
  verifyPurchase(
    purchaseToken: string,
  ): Promise<ApiResult<EntitlementResponse>>;
  /** For a match that is already shared, updates its names and returns the same session. */
  upsertSpectatorSession(
    match: SpectatorSessionRequest,
  ): Promise<ApiResult<SpectatorSessionResponse>>;
  publishState(code: string, state: LiveState): Promise<ApiResult>;
  deleteSpectatorSession(code: string): Promise<ApiResult>;
  getSpectatorView(code: string): Promise<ApiResult<SpectatorView>>;
}

/** With a null `token`, requests have no `Authorization` header. */
export function createApiClient(
  {config, httpClient, crashReporter}: AppServices,
  language: Language,
  token: string | null,
): ApiClient {
  async function sendRequest<Data>(
    method: 'GET' | 'POST' | 'PUT' | 'DELETE',
    path: string,
    responseSchema: z.ZodType<Data>,
    body?: object,
  ): Promise<ApiResult<Data>> {
    const response = await httpClient
      .request<unknown>({
        method,
        url: config.backendUrl + path,
        data: body,
        headers: {
          'Accept-Language': language,
          Authorization: token === null ? undefined : `Bearer ${token}`,
        },
        timeout: REQUEST_TIMEOUT_MS,
        // Every status resolves, so a rejection means that no response arrived.
        validateStatus: () => true,
      })
      .catch(() => null);
    if (response === null) {
      return {kind: 'unreachable'};
    }

    const result = parseResponse(response, responseSchema);
    if (result.kind === 'unexpected') {
      // The rest of `path` can contain a spectator code.
      const [, resource] = path.split('/');
      crashReporter.reportError(
        new Error(
          `unexpected response to ${method} /${resource}: status ${response.status}`,
        ),
      );
    }
    return result;
  }

  return {
    requestSignInCode: email =>
      sendRequest('POST', '/auth/code', ignoredBodySchema, {email}),
    verifySignInCode: (email, code) =>
      sendRequest('POST', '/auth/verify', signInResponseSchema, {email, code}),
    revokeToken: () =>
      sendRequest('DELETE', '/auth/session', ignoredBodySchema),
    deleteAccount: () => sendRequest('DELETE', '/account', ignoredBodySchema),
    verifyPurchase: purchaseToken =>
      sendRequest('POST', '/entitlement/verify', entitlementResponseSchema, {
        purchaseToken,
      }),
    upsertSpectatorSession: match =>
      sendRequest('POST', '/spectator', spectatorSessionResponseSchema, match),
    publishState: (code, state) =>
      sendRequest('PUT', `/spectator/${code}`, ignoredBodySchema, state),
    deleteSpectatorSession: code =>
      sendRequest('DELETE', `/spectator/${code}`, ignoredBodySchema),
    getSpectatorView: code =>
      sendRequest('GET', `/spectator/${code}`, spectatorViewSchema),
  };
}
