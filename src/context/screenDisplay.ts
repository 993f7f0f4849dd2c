import { createContext } from 'react';

/** True inside a screen that a browser hides with `display: none`, where every view measures zero. */
export const IsScreenHiddenContext = createContext(false);
