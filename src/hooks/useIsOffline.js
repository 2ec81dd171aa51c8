import {useSelector} from 'react-redux';
import {selectIsOffline} from '../store/connection.js';

export const useIsOffline = () => useSelector(selectIsOffline);
