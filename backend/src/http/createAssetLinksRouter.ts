import {ANDROID_PACKAGE_NAME} from '@wristpoint/domain';
import {Router} from 'express';

/** Serves the statement that lets Android open spectator links in the app. */
export function createAssetLinksRouter(certFingerprints: string[]): Router {
  return Router().get('/.well-known/assetlinks.json', (_request, response) => {
    response.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints: certFingerprints,
        },
      },
    ]);
  });
}
