import {createContext, useContext} from 'react';

export const NowContext = createContext(null);

// The server's time, so a wrong phone clock misleads nobody.
export const useNow = () => useContext(NowContext);
