import {useEffect, useEffectEvent} from 'react';
import {Linking} from 'react-native';

// Calls `onLink` with the link that opened the app, and with each later one.
export function useIncomingLinks(onLink) {
  const receive = useEffectEvent(link => link && onLink(link));
  useEffect(() => {
    Linking.getInitialURL().then(link => receive(link));
    return Linking.addEventListener('url', ({url}) => receive(url)).remove;
  }, []);
}
