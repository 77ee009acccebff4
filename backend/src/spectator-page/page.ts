import type {SpectatorView} from '@wristpoint/domain';

export type SpectatorPage =
  | {kind: 'match'; view: SpectatorView}
  | {kind: 'codeEntry'}
  | {kind: 'notFound'}
  | {kind: 'rateLimited'}
  | {kind: 'unavailable'};
