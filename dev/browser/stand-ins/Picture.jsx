import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';

const WHOLE = {width: '100%', height: '100%', objectFit: 'contain'};

// An <img> sends no headers, so a picture that needs the token is fetched first.
export function Picture({uri, token, style, onError}) {
  const [fetched, setFetched] = useState(null);
  const fail = useEffectEvent(() => onError());

  useEffect(() => {
    if (token) {
      let isWanted = true;
      fetch(uri, {headers: {Authorization: `Bearer ${token}`}})
        .then(response => (response.ok ? response.blob() : Promise.reject()))
        .then(
          blob => isWanted && setFetched(URL.createObjectURL(blob)),
          () => isWanted && fail(),
        );
      return () => {
        isWanted = false;
      };
    }
  }, [uri, token]);
  useEffect(() => () => URL.revokeObjectURL(fetched), [fetched]);

  const src = token ? fetched : uri;
  return (
    <View style={style}>
      {src && (
        <img
          src={src}
          alt=""
          draggable={false}
          style={WHOLE}
          onError={onError}
        />
      )}
    </View>
  );
}
