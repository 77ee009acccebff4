import {useState} from 'react';

import {useBackPress} from '../common/useBackPress';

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

  useBackPress(isOpen, () => setText(null));

  return {
    isOpen,
    text: text ?? '',
    changeText: setText,
    openSearch: () => setText(''),
    closeSearch: () => setText(null),
  };
}
