import Svg, {Path} from 'react-native-svg';
import {colours} from '../theme/index.js';
import {MARK_PATH} from '../theme/mark.js';
import {Row} from './layout/Row.jsx';
import {Text} from './Text.jsx';

export function Logo() {
  return (
    <Row gap={4} accessible role="heading" aria-label="Gyeol">
      <Svg width={28} height={28} viewBox="0 0 32 32">
        <Path d={MARK_PATH} fill={colours.brand} />
      </Svg>
      <Text kind="display" colour="brand">
        gyeol
      </Text>
    </Row>
  );
}
