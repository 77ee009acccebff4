import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {createAccountRouter} from './account/createAccountRouter';
import {createAuthRouter} from './auth/createAuthRouter';
import {createAuthSessionService} from './auth/createAuthSessionService';
import {createSignInCodeService} from './auth/createSignInCodeService';
import type {BackendServices} from './BackendServices';
import {createEntitlementRouter} from './entitlement/createEntitlementRouter';
import {createEntitlementService} from './entitlement/createEntitlementService';
import {createAssetLinksRouter} from './http/createAssetLinksRouter';
import {createHealthRouter} from './http/createHealthRouter';
import {disableCaching} from './http/disableCaching';
import {rejectUnknownRoute, sendErrorResponse} from './http/errorHandlers';
import {parseJsonBody} from './http/requestBody';
import {createRequestLogger} from './logging';
import {createRateLimits} from './rate-limit/createRateLimits';
import {SPECTATOR_PAGE_CSP_DIRECTIVES} from './spectator-page';
import {createPageRouter} from './spectator/createPageRouter';
import {createPublisherRouter} from './spectator/createPublisherRouter';
import {createSessionLookup} from './spectator/createSessionLookup';
import {createSharingService} from './spectator/createSharingService';
import {createViewerRegistry} from './spectator/createViewerRegistry';
import {createViewerRouter} from './spectator/createViewerRouter';
import {startExpiredRowCleanup} from './startExpiredRowCleanup';

interface AppOptions {
  /** The origin in spectator links, without a trailing slash. */
  publicUrl: string;
  assetsDirectory: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  androidCertFingerprints: string[];
}

interface App {
  handleRequest: Express;
  /** Ends the event streams and timers. The caller closes the server and `services`. */
  stopStreamsAndTimers(): void;
}

export function createApp(services: BackendServices, options: AppOptions): App {
  const {dataStore, logger} = services;
  const rateLimits = createRateLimits(dataStore.createRateLimiter);
  const sharingService = createSharingService(services);
  const dependencies = {
    ...services,
    ...options,
    rateLimits,
    signInCodeService: createSignInCodeService(services),
    authSessionService: createAuthSessionService(services),
    entitlementService: createEntitlementService(services),
    sharingService,
    lookUpSession: createSessionLookup(
      sharingService,
      rateLimits.failedLookupsPerIp,
    ),
    viewerRegistry: createViewerRegistry(services),
  };
  const stopCleanup = startExpiredRowCleanup(services);

  const expressApp = express();
  expressApp.set('trust proxy', options.trustedProxyCount);
  expressApp.use(
    createRequestLogger(logger),
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: SPECTATOR_PAGE_CSP_DIRECTIVES,
      },
    }),
  );
  expressApp.use(
    '/assets',
    compression(),
    express.static(options.assetsDirectory),
  );
  expressApp.use(
    disableCaching,
    parseJsonBody,
    createPublisherRouter(dependencies),
    createViewerRouter(dependencies),
    createAuthRouter(dependencies),
    createAccountRouter(dependencies),
    createEntitlementRouter(dependencies),
    createPageRouter(dependencies),
    createHealthRouter(dataStore),
    createAssetLinksRouter(options.androidCertFingerprints),
    rejectUnknownRoute,
  );
  expressApp.use(sendErrorResponse);

  return {
    handleRequest: expressApp,
    stopStreamsAndTimers() {
      stopCleanup();
      dependencies.viewerRegistry.closeRegistry();
    },
  };
}
