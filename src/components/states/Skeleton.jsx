import {Fragment, useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useWords} from '../../hooks/useWords.js';
import {PHOTO_RATIO, colours, radii} from '../../theme/index.js';
import {Columns} from '../layout/Columns.jsx';
import {Row} from '../layout/Row.jsx';
import {Stack} from '../layout/Stack.jsx';

const times = (count, draw) =>
  Array.from({length: count}, (_, index) => (
    <Fragment key={index}>{draw()}</Fragment>
  ));

const line = (width, height = 12) => (
  <View style={[styles.bone, {width, height}]} />
);
const picture = width => (
  <View style={[styles.bone, styles.picture, {width}]} />
);
const pictures = count => (
  <Columns>{times(count, () => picture('100%'))}</Columns>
);

const mediaRow = (width = 48) => (
  <Row gap={12}>
    {picture(width)}
    <Stack grow>
      {line('55%', 16)}
      {line('80%')}
    </Stack>
  </Row>
);

const paragraph = () => (
  <Stack>
    {line('40%', 16)}
    {line('100%')}
    {line('75%')}
  </Stack>
);

const SHAPES = {
  row: mediaRow,
  paragraph,
  rows: () => times(6, mediaRow),
  paragraphs: () => times(5, paragraph),
  chips: () => <Row>{times(4, () => line('22%', 36))}</Row>,
  cards: () =>
    times(3, () => (
      <Stack>
        {mediaRow(40)}
        {pictures(4)}
        {line('45%', 16)}
      </Stack>
    )),
  grid: () => <Stack gap={4}>{times(3, () => pictures(3))}</Stack>,
  pairs: () =>
    times(2, () => (
      <Stack>
        {pictures(2)}
        {line('70%')}
      </Stack>
    )),
  rail: () => (
    <Stack>
      {pictures(3)}
      {line('70%')}
    </Stack>
  ),
  page: () => (
    <>
      {pictures(2)}
      {paragraph()}
      {mediaRow()}
    </>
  ),
  profile: () => (
    <>
      {mediaRow(84)}
      {paragraph()}
      {pictures(3)}
    </>
  ),
  calendar: () => times(7, () => line('100%', 32)),
};

// A shimmering stand-in shaped like what is loading.
export function Skeleton({shape = 'rows'}) {
  const {t} = useWords();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 650,
        isInteraction: false,
        useNativeDriver: true,
      });
    const shimmer = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    shimmer.start();
    return shimmer.stop;
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, {opacity}]}>
      {SHAPES[shape]()}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: 20},
  bone: {borderRadius: radii.control, backgroundColor: colours.hairline},
  picture: {aspectRatio: PHOTO_RATIO},
});
