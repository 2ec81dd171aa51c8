import {useSelector} from 'react-redux';
import {selectUser} from '../store/session.js';

// Sheets and screens draw once more after sign-out, on their way out.
const NOBODY = {};

export const useAccount = () => useSelector(selectUser) ?? NOBODY;
