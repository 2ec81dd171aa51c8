import {readPhotoUrl, sizedPhotoUrl} from '@gyeol/domain/photos';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useDevice} from '../../hooks/useDevice.js';
import {useIsOffline} from '../../hooks/useIsOffline.js';
import {renewPhotoLink} from '../../queries/media.js';
import {selectToken} from '../../store/session.js';

// Where to load a photo from. If that fails, a signed link is renewed once, and
// any other picture is looked for among those kept for offline use.
export function usePhotoSource(url, size) {
  const {apiUrl, files} = useDevice();
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOffline = useIsOffline();
  // Every answer signs its links anew; following them would reload the picture.
  const [firstUrl] = useState(url);
  const [secondTry, setSecondTry] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const {access, id} = readPhotoUrl(url);

  useEffect(() => {
    if (!isOffline) {
      setHasFailed(false);
    }
  }, [isOffline]);

  async function findAnotherWay() {
    if (access === 'signed') {
      const {data} = await dispatch(
        renewPhotoLink.initiate(id, {track: false}),
      );
      return data && {url: data.url};
    }
    const uri = await files.find(id);
    return uri && {uri};
  }

  async function onError() {
    const way = secondTry ? null : await findAnotherWay();
    setSecondTry(way);
    setHasFailed(!way);
  }

  const source = secondTry?.uri
    ? {uri: secondTry.uri}
    : {
        uri: apiUrl + sizedPhotoUrl(secondTry?.url ?? firstUrl, size),
        token: access === 'public' ? undefined : token,
      };
  return {source, hasFailed, onError};
}
