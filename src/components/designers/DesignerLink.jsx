import {useNavigation} from '@react-navigation/native';
import {useWords} from '../../hooks/useWords.js';
import {placeOf} from '../../i18n/phrases.js';
import {Chevron} from '../Icon.jsx';
import {Card} from '../layout/Card.jsx';
import {MediaRow} from '../layout/MediaRow.jsx';
import {RatingBadge} from './RatingBadge.jsx';

export function DesignerRow({designer, end}) {
  const {language} = useWords();
  return (
    <MediaRow
      photoUrl={designer.photoUrl}
      icon="person-outline"
      photoWidth={36}
      title={designer.displayName}
      lines={[placeOf(designer, language)]}
      end={
        <>
          {'ratingAvg' in designer && <RatingBadge of={designer} />}
          {end}
        </>
      }
    />
  );
}

export function DesignerLink({designer}) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Designer', {id: designer.id})}>
      <DesignerRow designer={designer} end={<Chevron />} />
    </Card>
  );
}
