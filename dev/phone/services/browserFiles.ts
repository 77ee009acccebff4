import {toBlob} from 'html-to-image';

import type {AppServices} from '../../../src/services/AppServices';
import type {PickedDocument} from '../../../src/services/DocumentPicker';
import type {SystemUiState} from '../system-ui/systemUiState';

const CAPTURE_PIXEL_RATIO = 3;

type FileServices = Pick<
  AppServices,
  'documentPicker' | 'fileStore' | 'shareSheet' | 'viewCapture'
>;

/** Returns the services that exchange files, over an in-memory cache directory. */
export function createBrowserFiles(systemUi: SystemUiState): FileServices {
  const filesByUri = new Map<string, File>();

  function writeFile(file: File): string {
    const uri = `file:///cache/${file.name}`;
    filesByUri.set(uri, file);
    return uri;
  }

  function readFile(uri: string): File {
    const file = filesByUri.get(uri);
    if (file === undefined) {
      throw new Error(`uri ${uri} is not in the cache directory`);
    }
    return file;
  }

  return {
    documentPicker: {pickDocument},
    fileStore: {
      writeCacheFile: async (fileName, text) =>
        writeFile(new File([text], fileName)),
    },
    shareSheet: {
      shareText: message => systemUi.openShareSheet({message}),
      async shareFile({uri, mimeType, message}) {
        const cachedFile = readFile(uri);
        const file = new File([cachedFile], cachedFile.name, {type: mimeType});
        await systemUi.openShareSheet({message, file});
      },
    },
    viewCapture: {
      captureView: async viewRef =>
        writeFile(await captureElement(viewRef.current)),
    },
  };
}

/** In react-native-web, the ref of a View is its DOM element. */
async function captureElement(element: unknown): Promise<File> {
  if (!(element instanceof HTMLElement)) {
    throw new Error('viewRef is not attached to a mounted view');
  }
  const blob = await toBlob(element, {
    pixelRatio: CAPTURE_PIXEL_RATIO,
    // Android captures a view at its own origin, even one that is positioned off screen.
    style: {position: 'relative', inset: '0', margin: '0'},
  });
  if (blob === null) {
    throw new Error('the view has no area to capture');
  }
  return new File([blob], 'capture.png');
}

function pickDocument(): Promise<PickedDocument | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file ? {sizeBytes: file.size, readText: () => file.text()} : null,
      );
    });
    input.click();
  });
}
