import {StyleSheet} from 'react-native';

export const colours = {
  brand: '#0B6B66',
  brandDeep: '#0A5652',
  brandBright: '#0E7A74',
  brandBar: '#2AA39A',
  brandTint: '#E8F4F2',
  brandMist: '#F3FAF9',
  action: '#F8CB46',
  actionTint: '#FEF5D8',
  caution: '#B8432A',
  cautionTint: '#FDECE7',
  ink: '#1B1D1E',
  body: '#454B4B',
  quiet: '#666D6D',
  line: '#D2D6D6',
  hairline: '#EBEDED',
  ground: '#F5F6F6',
  white: '#FFFFFF',
  scrim: 'rgba(27, 29, 30, 0.55)',
  clear: 'transparent',
};

export const gradients = {
  brand: [colours.brandDeep, colours.brandBright],
  tint: [colours.brandTint, colours.brandMist],
};

// The ground and the text colour of a tag or a banner.
export const tones = {
  brand: {ground: 'brandTint', text: 'brand'},
  caution: {ground: 'cautionTint', text: 'caution'},
  waiting: {ground: 'actionTint', text: 'ink'},
  quiet: {ground: 'ground', text: 'body'},
  solid: {ground: 'brand', text: 'white'},
  white: {ground: 'white', text: 'ink'},
};

export const fonts = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
};

const face = (weight, fontSize, lineHeight, colour) => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight,
  color: colours[colour],
});

export const textStyles = StyleSheet.create({
  score: face('bold', 44, 50, 'ink'),
  display: face('bold', 28, 35, 'ink'),
  title: face('bold', 22, 29, 'ink'),
  heading: face('bold', 18, 24, 'ink'),
  name: face('bold', 16, 22, 'ink'),
  lead: face('regular', 16, 23, 'ink'),
  // On iOS, a line height sinks and clips the text of a one-line input.
  input: face('regular', 16, undefined, 'ink'),
  strong: face('bold', 14, 20, 'ink'),
  label: face('medium', 14, 20, 'ink'),
  body: face('regular', 14, 20, 'body'),
  tag: face('medium', 12, 16, 'body'),
  smallStrong: face('bold', 12, 16, 'ink'),
  small: face('regular', 12, 17, 'quiet'),
  overline: {
    ...face('bold', 12, 16, 'caution'),
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

export const LARGEST_TEXT_SCALE = 1.6;
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const PHOTO_RATIO = 3 / 4;
export const radii = {tag: 4, control: 8, card: 12, sheet: 16, round: 999};
