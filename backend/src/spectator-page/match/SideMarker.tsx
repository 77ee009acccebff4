/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {Scoreboard, Side} from '@wristpoint/domain';
import type {VNode} from 'preact';
import {Icon} from '../components/Icon';
import {useMessages} from '../i18n';

interface SideMarkerProps {
  scoreboard: Scoreboard;
  side: Side;
}

/** A trophy for the winner, or a ball for the server, with the player's number in doubles. */
export function SideMarker({scoreboard, side}: SideMarkerProps): VNode | null {
  const messages = useMessages();
  const {winner, server, doublesServerNumber} = scoreboard;

  if (side === winner) {
    return (
      <span class="side-marker" role="img" aria-label={messages.winner}>
        <Icon name="trophy" />
      </span>
    );
  }
  if (side !== server) {
    return null;
  }
  const label =
    doublesServerNumber === null
      ? messages.serving
      : messages.formatServingPlayer(doublesServerNumber);
  return (
    <span class="side-marker" role="img" aria-label={label}>
      <span class="side-marker__ball">{doublesServerNumber}</span>
    </span>
  );
}
