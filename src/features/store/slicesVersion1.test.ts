import storedValuesByKey from '../../../fixtures/phone/slices-version-1.json';
import {createTestRuntime, createTestServices} from '../../testing/testRuntime';

it.each([
  ['account', {email: 'alex@example.com'}],
  [
    'phoneScoring',
    {
      lastSport: 'padel',
      ownSideNames: {tennis: 'Alex', padel: 'Me & Lucía'},
      isSwapEndsReminderEnabled: false,
    },
  ],
  [
    'premium',
    {
      entitlement: {
        purchaseToken: 'token-1',
        verifiedAt: '2026-03-01T09:00:00.000Z',
      },
    },
  ],
  [
    'settings',
    {
      language: 'es',
      defaultFormats: {
        tennis: {
          bestOf: 5,
          setType: 'standard',
          tiebreakAt6: false,
          finalSet: 'tiebreak10',
          deuceMode: 'advantage',
        },
        padel: {
          bestOf: 3,
          setType: 'short',
          tiebreakAt6: true,
          finalSet: 'super10',
          deuceMode: 'star',
        },
      },
      userName: 'Alex',
      isHapticsEnabled: false,
      isSpokenScoreEnabled: true,
    },
  ],
  [
    'sharing',
    {
      shares: [
        {
          code: 'K7MQ4X',
          link: 'https://example.com/s/K7MQ4X',
          matchId: '00000000-0000-4000-8000-000000000005',
          expiresAtMs: 1773522000000,
          names: {sideAName: 'Alex', sideBName: 'Iñaki'},
          publishedRevision: {
            seq: 3,
            status: 'in_progress',
            publishedAtMs: 1773478890000,
          },
          isFinished: false,
          isStopRequested: true,
          isRetrying: true,
        },
      ],
    },
  ],
])(
  'reads every field of the version 1 %s slice',
  async (sliceName, expectedFields) => {
    const services = await createTestServices();
    for (const [key, value] of Object.entries(storedValuesByKey)) {
      await services.keyValueStorage.setItem(key, value);
    }

    const {store} = await createTestRuntime({services});

    expect(store.getState()[sliceName]).toMatchObject(expectedFields);
  },
);
