import {createContext, useContext} from 'react';

export const ToastContext = createContext(null);

// Gives show(message). A new message takes the place of the one before.
export const useToast = () => useContext(ToastContext);
