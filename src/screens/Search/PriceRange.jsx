import {PRICE_BOUND} from '@gyeol/domain/search';
import MultiSlider from '@ptomasroos/react-native-multi-slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextField} from '../../components/forms/TextField.jsx';
import {Columns} from '../../components/layout/Columns.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
import {useWords} from '../../hooks/useWords.js';
import {colours} from '../../theme/index.js';

const SLIDER_END = 300_000;
const SLIDER_STEP = 5000;
const THUMB = 28;

const onSlider = (typed, fallback) =>
  Math.min(SLIDER_END, PRICE_BOUND.read(typed ?? '').value ?? fallback);

export function PriceRange({form}) {
  const {t, format} = useWords();
  const [width, setWidth] = useState(0);

  // A thumb at its end of the track means no bound.
  function slide([low, high]) {
    form.set('priceMin', low > 0 ? format.number(low) : null);
    form.set('priceMax', high < SLIDER_END ? format.number(high) : null);
  }

  return (
    <Stack gap={0}>
      <Columns gap={8}>
        <TextField
          form={form}
          name="priceMin"
          label={t('search.minimum')}
          placeholder={format.won(0)}
        />
        <TextField
          form={form}
          name="priceMax"
          label={t('search.maximum')}
          placeholder={t('search.noLimit')}
        />
      </Columns>
      <View
        aria-hidden
        style={styles.slider}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <MultiSlider
            values={[
              onSlider(form.values.priceMin, 0),
              onSlider(form.values.priceMax, SLIDER_END),
            ]}
            min={0}
            max={SLIDER_END}
            step={SLIDER_STEP}
            sliderLength={width - THUMB}
            onValuesChange={slide}
            trackStyle={styles.track}
            selectedStyle={styles.selected}
            markerStyle={styles.thumb}
          />
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  slider: {height: 50, alignItems: 'center'},
  track: {height: 3, backgroundColor: colours.line},
  selected: {backgroundColor: colours.brand},
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 2,
    borderColor: colours.brand,
    backgroundColor: colours.white,
  },
});
