import {SERVICE_TYPES} from '@gyeol/domain/hair';
import {RATINGS} from '@gyeol/domain/reviews';
import {TYPE_NAMES} from '@gyeol/domain/style-terms';
import {StyleSheet} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {Bar} from '../Bar.jsx';
import {ratingText} from '../designers/RatingBadge.jsx';
import {Hint} from '../Hint.jsx';
import {Card} from '../layout/Card.jsx';
import {Columns} from '../layout/Columns.jsx';
import {Rail} from '../layout/Rail.jsx';
import {Row} from '../layout/Row.jsx';
import {Section} from '../layout/Section.jsx';
import {Stack} from '../layout/Stack.jsx';
import {OpenablePhoto} from '../photos/OpenablePhoto.jsx';
import {Text} from '../Text.jsx';
import {Stars} from './Stars.jsx';

export function ReviewSummary({summary}) {
  const {t, format, language} = useWords();
  const {
    ratingAvg,
    reviewCount: total,
    hiddenCount,
    byRating,
    byType,
    byKeyword,
    photoUrls,
  } = summary;
  const keywords = Object.entries(byKeyword).sort(([, a], [, b]) => b - a);
  return (
    <Stack gap={16}>
      <Row gap={20}>
        <Stack align="center" gap={0}>
          <Text kind="score">{ratingText(ratingAvg)}</Text>
          <Stars rating={ratingAvg} />
          <Text kind="small">
            {t('reviews.visits', {
              count: total,
              replace: {count: format.number(total)},
            })}
          </Text>
        </Stack>
        <Stack grow gap={5}>
          {[...RATINGS].reverse().map(stars => (
            <Bar
              key={stars}
              label={stars}
              labelWidth={12}
              count={byRating[stars]}
              total={total}
            />
          ))}
        </Stack>
      </Row>
      <Columns gap={6}>
        {SERVICE_TYPES.filter(type => byType[type]).map(type => (
          <Card key={type} filled gap={0} style={styles.type}>
            <Text kind="name" centred>
              {ratingText(byType[type].ratingAvg)}
            </Text>
            <Text
              kind="small"
              centred>{`${TYPE_NAMES[type][language]} (${byType[type].reviewCount})`}</Text>
          </Card>
        ))}
      </Columns>
      {hiddenCount > 0 && (
        <Hint text={t('reviews.beingChecked', {count: hiddenCount})} />
      )}
      {keywords.length > 0 && (
        <Section title={t('reviews.mention')}>
          {keywords.map(([keyword, count]) => (
            <Bar
              key={keyword}
              label={t(`reviews.keywords.${keyword}`)}
              labelWidth="42%"
              count={count}
              total={total}
            />
          ))}
        </Section>
      )}
      {photoUrls.length > 0 && (
        <Section title={t('reviews.photos')}>
          <Rail>
            {photoUrls.map((url, index) => (
              <OpenablePhoto
                key={url}
                urls={photoUrls}
                index={index}
                width={66}
                size="thumb"
              />
            ))}
          </Rail>
        </Section>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  type: {flexGrow: 1, paddingHorizontal: 2, paddingVertical: 8},
});
