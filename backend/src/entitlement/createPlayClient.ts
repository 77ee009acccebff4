import {readFileSync} from 'node:fs';
import {
  androidpublisher,
  type androidpublisher_v3,
  auth,
} from '@googleapis/androidpublisher';
import {z} from 'zod';

const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** An access token request and a purchase request together fit in the phone's 10 s timeout. */
const REQUEST_TIMEOUT_MS = 4000;

const serviceAccountKeySchema = z.object({
  client_email: z.email(),
  private_key: z.string().min(1),
});

export function createPlayClient(
  keyFilePath: string,
): androidpublisher_v3.Androidpublisher {
  const key = readServiceAccountKey(keyFilePath);
  return androidpublisher({
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    retry: false,
    auth: new auth.JWT({
      email: key.client_email,
      key: key.private_key,
      scopes: [PLAY_SCOPE],
      transporterOptions: {timeout: REQUEST_TIMEOUT_MS},
    }),
  });
}

function readServiceAccountKey(
  keyFilePath: string,
): z.infer<typeof serviceAccountKeySchema> {
  try {
    return serviceAccountKeySchema.parse(
      JSON.parse(readFileSync(keyFilePath, 'utf8')),
    );
  } catch {
    // The path and the cause are omitted, because both can contain the key itself.
    throw new Error(
      'GOOGLE_APPLICATION_CREDENTIALS: must be the path of a readable service account JSON key',
    );
  }
}
