import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler} from 'react-native';

export interface SearchModel {
  isOpen: boolean;
  /** Empty while the search is closed. */
  text: string;
  changeText: (text: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
}

/** The system Back closes an open search before it leaves the screen. */
export function useSearch(): SearchModel {
  const [text, setText] = useState<string | null>(null);
  const isOpen = text !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setText(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isOpen]),
  );

  return {
    isOpen,
    text: text ?? '',
    changeText: setText,
    openSearch: () => setText(''),
    closeSearch: () => setText(null),
  };
}
