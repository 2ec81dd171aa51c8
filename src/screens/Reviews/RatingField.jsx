import {RATINGS} from '@gyeol/domain/reviews';
import {IconButton} from '../../components/controls/IconButton.jsx';
import {Field} from '../../components/forms/Field.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {Text} from '../../components/Text.jsx';
import {useWords} from '../../hooks/useWords.js';

export function RatingField({form}) {
  const {t} = useWords();
  const {rating} = form.values;
  return (
    <Field form={form} name="rating">
      <Stack align="center" gap={4}>
        <Text kind="heading">{t('reviews.howWasIt')}</Text>
        <Row gap={4}>
          {RATINGS.map(stars => (
            <IconButton
              key={stars}
              role="radio"
              aria-checked={stars === rating}
              icon={stars <= rating ? 'star' : 'star-outline'}
              size={34}
              colour="brand"
              label={t('reviews.stars', {count: stars})}
              onPress={() => form.set('rating', stars)}
            />
          ))}
        </Row>
        <Text colour="quiet">{t(`reviews.verdicts.${rating ?? 0}`)}</Text>
      </Stack>
    </Field>
  );
}
