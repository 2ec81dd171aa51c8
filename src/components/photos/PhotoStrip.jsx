import {photoIdOf} from '@gyeol/domain/photos';
import {Row} from '../layout/Row.jsx';
import {OpenablePhoto} from './OpenablePhoto.jsx';

export function PhotoStrip({urls, width = 72}) {
  return (
    urls.length > 0 && (
      <Row wrap gap={6}>
        {urls.map((url, index) => (
          <OpenablePhoto
            key={photoIdOf(url)}
            urls={urls}
            index={index}
            width={width}
            size="thumb"
          />
        ))}
      </Row>
    )
  );
}
