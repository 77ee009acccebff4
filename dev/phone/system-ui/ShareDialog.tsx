import type {ReactElement} from 'react';

import {Icon} from '../../common/Icon';
import type {ShareRequest} from './systemUiState';

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function ShareDialog({request}: {request: ShareRequest}): ReactElement {
  const {message, file, fileUrl, closeSheet} = request;

  return (
    <dialog
      ref={showModal}
      className="share-sheet"
      aria-label="Share sheet"
      closedby="any"
      onClose={closeSheet}>
      <header>
        Share sheet
        <button aria-label="Close share sheet" onClick={closeSheet}>
          <Icon name="close" />
        </button>
      </header>
      {file?.type.startsWith('image/') && (
        <img src={fileUrl} alt="Shared image" />
      )}
      {message && <p>{message}</p>}
      {file && (
        <a href={fileUrl} download={file.name}>
          <Icon name="download" />
          {file.name}
        </a>
      )}
    </dialog>
  );
}
