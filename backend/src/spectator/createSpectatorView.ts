import type {SpectatorView} from '@wristpoint/domain';
import type {SpectatorSession} from './SpectatorSessionRepository';

export function createSpectatorView(session: SpectatorSession): SpectatorView {
  return {
    code: session.code,
    sport: session.sport,
    sideAName: session.sideAName,
    sideBName: session.sideBName,
    startedAt: session.startedAt?.toISOString() ?? null,
    expiresAt: session.expiresAt.toISOString(),
    state: session.state,
    // The clock of the instance that stored the state can be ahead of this one.
    stateAgeMs: Math.max(0, Date.now() - session.stateUpdatedAt.getTime()),
  };
}
