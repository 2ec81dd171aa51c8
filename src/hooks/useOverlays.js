import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

// Gives open(Component, props), which shows it above the screen with an onClose.
export const useOverlays = () => useContext(OverlayContext);
