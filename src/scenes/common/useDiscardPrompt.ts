import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';

import {useAppNavigation} from '../../navigation/routes';

export interface DiscardPrompt {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** While `hasUnsavedChanges`, defers any navigation that closes the screen until it is confirmed. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setPendingAction(data.action),
  );

  return {
    isVisible: pendingAction !== null,
    onConfirm() {
      setPendingAction(null);
      if (pendingAction !== null) {
        navigation.dispatch(pendingAction);
      }
    },
    onCancel: () => setPendingAction(null),
  };
}
