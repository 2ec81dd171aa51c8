import Svg, {Ellipse, Path} from 'react-native-svg';
import {colours} from '../../theme/index.js';

// Hair around a face, on a 48 by 48 grid: how far it stands out, and where it ends.
const head = (reach, end) => ({
  outline: `M${24 - reach} ${end}V19a${reach} ${reach} 0 0 1 ${2 * reach} 0V${end}q${-reach} 3 ${-2 * reach} 0Z`,
});

const strands = (shape, width = 2) => ({
  lines: [14, 24, 34].map(x => `M${x} 6${shape}`).join(''),
  width,
});

const GENTLE = 'q4 18 0 36';

const DRAWINGS = {
  length: {short: head(12, 26), medium: head(12, 36), long: head(12, 45)},
  volume: {low: head(10, 36), normal: head(13, 36), high: head(17, 36)},
  thickness: {
    fine: strands(GENTLE, 0.8),
    medium: strands(GENTLE, 2),
    coarse: strands(GENTLE, 4),
  },
  curl: {
    straight: strands('v36'),
    wavy: strands('q5 6 0 12t0 12t0 12'),
    curly: strands('c8 1 8 8 0 9s-8 8 0 9'.repeat(2)),
    coily: strands('c6 0 6 4 0 4s-6 5 0 5'.repeat(4), 1.6),
  },
};

export function TraitDrawing({trait, value, isOn}) {
  const {outline, lines, width} = DRAWINGS[trait][value];
  const colour = isOn ? colours.brand : colours.body;
  return (
    <Svg width={48} height={48} viewBox="0 0 48 48">
      {lines && (
        <Path
          d={lines}
          fill="none"
          stroke={colour}
          strokeWidth={width}
          strokeLinecap="round"
        />
      )}
      {outline && (
        <>
          <Path d={outline} fill={colour} />
          <Ellipse cx={24} cy={23} rx={7.5} ry={9} fill={colours.white} />
          <Path d="M21 30h6v7q5 2 5 11H16q0-9 5-11Z" fill={colours.white} />
        </>
      )}
    </Svg>
  );
}
