import {randomUUID} from 'node:crypto';

import {createSnapshot} from '@wristpoint/domain';
import axios from 'axios';

import {DEV_PURCHASE_TOKEN} from '../../dev/backend/devPurchaseToken';
import {lengthenMatch} from '../../dev/scenarios/longContent';
import {
  playSampleMatch,
  type SampleMatch,
} from '../../dev/scenarios/sampleMatch';
import {SCENARIOS} from '../../dev/scenarios/scenarios';
import {getSignInCode} from './backend';
import {BACKEND_URL} from './servers';

/** A match point as spectators get it. The Spanish one has the longest names and five sets. */
export const SHARED_MATCHES = {
  en: {...SCENARIOS.live.watchMatch, sideAName: 'Alex & Lucía'},
  es: {
    ...lengthenMatch(SCENARIOS.live.watchMatch),
    sideAName: 'Guillermina & Inmaculada',
  },
};

export type Publisher = Awaited<ReturnType<typeof createPublisher>>;

/** Signs in a new premium account that shares matches through the HTTP API, without a phone. */
export async function createPublisher() {
  const client = axios.create({baseURL: BACKEND_URL, proxy: false});
  const email = `${randomUUID()}@example.com`;
  await client.post('/auth/code', {email});
  const code = await getSignInCode(email);
  const {token} = (
    await client.post<{token: string}>('/auth/verify', {email, code})
  ).data;
  client.defaults.headers.common.Authorization = `Bearer ${token}`;
  await client.post('/entitlement/verify', {
    purchaseToken: `${DEV_PURCHASE_TOKEN}-${randomUUID()}`,
  });

  return {
    token,
    async shareMatch(sample: SampleMatch) {
      const matchId = randomUUID();
      const {state, ...details} = createSnapshot(
        playSampleMatch(sample, {matchId, lastPointAtMs: Date.now()}),
      );
      const {data: session} = await client.post<{code: string; link: string}>(
        '/spectator',
        {matchId, ...details},
      );
      await client.put(`/spectator/${session.code}`, state);
      return {
        link: session.link,
        stopSharing: () => client.delete(`/spectator/${session.code}`),
      };
    },
  };
}
