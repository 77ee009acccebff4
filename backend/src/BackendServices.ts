import type {Logger} from 'pino';
import type {DataStore} from './DataStore';
import type {PurchaseVerifier} from './entitlement/PurchaseVerifier';
import type {Mailer} from './mail/Mailer';

/** The dependencies that an entry point passes to `createApp`. */
export interface BackendServices {
  dataStore: DataStore;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  logger: Logger;
}
