import {createContext, useContext} from 'react';

// The adapters that the entry point hands in. src/device/index.js lists them.
export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);
