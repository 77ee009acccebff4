import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {type SnackbarOptions, SnackbarView} from './SnackbarView';

const MESSAGE_TIMEOUT_MS = 4_000;
const ACTION_TIMEOUT_MS = 10_000;

type ShowSnackbar = (options: SnackbarOptions) => void;

interface BottomInset {
  /** Height in dp of the controls and the keyboard, above the bottom safe-area inset. */
  bottom: number;
}

interface SnackbarController {
  showSnackbar: ShowSnackbar;
  /** Returns a function that removes the inset. */
  addInset: (inset: BottomInset) => () => void;
}

const SnackbarContext = createContext<SnackbarController | null>(null);

/** Shows one snackbar at a time over `children`. Requires a SafeAreaProvider above it. */
export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const [insets, setInsets] = useState<BottomInset[]>([]);

  const controller = useMemo<SnackbarController>(
    () => ({
      showSnackbar: setSnackbar,
      addInset: inset => {
        setInsets(current => [...current, inset]);
        return () =>
          setInsets(current => current.filter(other => other !== inset));
      },
    }),
    [],
  );

  useEffect(() => {
    if (snackbar === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeoutMs = snackbar.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={controller}>
      {children}
      {snackbar && (
        <SnackbarView
          {...snackbar}
          bottomInset={Math.max(0, ...insets.map(inset => inset.bottom))}
          onDismiss={() => setSnackbar(null)}
        />
      )}
    </SnackbarContext>
  );
}

/** Returns a stable function. A new snackbar replaces the visible one. */
export function useSnackbar(): ShowSnackbar {
  const controller = useContext(SnackbarContext);
  if (controller === null) {
    throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  }
  return controller.showSnackbar;
}

/** While mounted, keeps the snackbar above the controls at the bottom of the screen. */
export function SnackbarInset({bottom}: BottomInset): null {
  const controller = useContext(SnackbarContext);
  useEffect(() => controller?.addInset({bottom}), [controller, bottom]);
  return null;
}
