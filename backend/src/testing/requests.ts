import supertest from 'supertest';
import {advanceClock} from './clock';
import type {TestInstance} from './startTestInstance';
import {createTestState, TEST_MATCH} from './testMatch';

export const EMAIL = 'ana@example.com';
export const OTHER_EMAIL = 'luis@example.com';
export const PURCHASE = {purchaseToken: 'test-purchase-token'};

/** Returns the code from the sign-in mail. */
export async function requestSignInCode(backend: TestInstance, email = EMAIL) {
  await backend.client.post('/auth/code').send({email}).expect(204);
  return backend.mailbox.mails[0].text.match(/\d{6}/)[0];
}

export async function requestToken(backend: TestInstance, email = EMAIL) {
  const code = await requestSignInCode(backend, email);
  const response = await backend.client
    .post('/auth/verify')
    .send({email, code})
    .expect(200);
  return response.body.token;
}

/** Returns a client that sends the account's bearer token. */
export async function signIn(backend: TestInstance, email = EMAIL) {
  const token = await requestToken(backend, email);
  return supertest.agent(backend.url).auth(token, {type: 'bearer'});
}

export async function signInWithPremium(backend: TestInstance, email = EMAIL) {
  const player = await signIn(backend, email);
  await player.post('/entitlement/verify').send(PURCHASE).expect(200);
  return player;
}

export type SharedMatch = Awaited<ReturnType<typeof shareMatch>>;

export async function shareMatch(backend: TestInstance, email = EMAIL) {
  const player = await signInWithPremium(backend, email);
  const {body} = await player.post('/spectator').send(TEST_MATCH).expect(201);
  const path = `/spectator/${body.code}`;

  return {
    player,
    code: body.code,
    path,
    /** Publishes a state one second after the previous one. */
    async publishState(changes: object) {
      advanceClock(1000);
      await player.put(path).send(createTestState(changes)).expect(204);
    },
  };
}

/** Sends `requestCount` concurrent requests, and returns the number of responses by status. */
export async function countStatuses(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{status: number}>,
) {
  const responses = await Promise.all(
    Array.from({length: requestCount}, (_, index) => sendRequest(index)),
  );
  const countsByStatus: Record<number, number> = {};
  for (const {status} of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}
