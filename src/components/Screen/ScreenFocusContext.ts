import {createContext} from 'react';

/** False inside a screen that is mounted but not visible. The navigator provides it. */
export const ScreenFocusContext = createContext(true);
