/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {getOtherSide, type SetColumn, type Side} from '@wristpoint/domain';
import type {VNode} from 'preact';
import {useMessages} from '../i18n';

interface SetCellsProps {
  columns: SetColumn[];
  side: Side;
}

/** One table cell per set, for the row of `side`. */
export function SetCells({columns, side}: SetCellsProps): VNode {
  const messages = useMessages();

  return (
    <>
      {columns.map((column, setIndex) => (
        <td
          key={setIndex}
          class="set-cell"
          data-in-play={column.isInPlay}
          data-lost={column.winner === getOtherSide(side)}>
          {column.values[side]}
          {column.tiebreakPoints !== null && (
            <sup>
              <span class="visually-hidden"> {messages.tiebreak} </span>
              {column.tiebreakPoints[side]}
            </sup>
          )}
        </td>
      ))}
    </>
  );
}
