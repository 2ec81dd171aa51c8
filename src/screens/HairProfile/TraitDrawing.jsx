import Svg, {Ellipse, G, Path} from 'react-native-svg';
import {colours} from '../../theme/index.js';

// Everything is drawn on a 64 by 64 grid.
function Mirrored(props) {
  return (
    <>
      <Path {...props} />
      <Path {...props} transform="matrix(-1 0 0 1 64 0)" />
    </>
  );
}

// A head and shoulders from the front, with hair down to `end`.
function Portrait({end, colour}) {
  const skin = {fill: colours.white, stroke: colour};
  return (
    <>
      <Path d={`M22 18h20V${Math.min(end, 46) - 1}H22Z`} fill={colour} />
      <Path
        d="M7 62v-6c0-6 4-8 9-9.5S28 44 28 40v-8h8v8c0 4 7 5 12 6.5S57 50 57 56v6"
        {...skin}
      />
      <Ellipse cx={32} cy={22} rx={10} ry={13} {...skin} />
      <Mirrored
        d={`M32 4C22 4 18 11 18 21L17 ${end - 2}q3 3 7 2L23 21c4-1 8-4 9-8Z`}
        fill={colour}
        stroke={colour}
      />
      <Mirrored d="M26.5 24q1.5 1.5 3 0M30 30l2 .6" stroke={colour} />
    </>
  );
}

// A head from above, with `count` strands on each side of its parting.
function Parting({count, gap, colour}) {
  const strands = Array.from({length: count}, (_, index) => {
    const angle = (Math.PI * (index + 1)) / (count + 1);
    const root = 31 - 23 * Math.cos(angle);
    const [x, y] = [32 - 23 * Math.sin(angle), 34 - 26 * Math.cos(angle)];
    return `M${32 - gap} ${root}Q${(32 + x) / 2 - 2} ${root - 2} ${x} ${y}`;
  });
  return (
    <>
      <Mirrored d="M32 3l-4 6M9 29c-5-1-5 10 0 9" stroke={colour} />
      <Ellipse
        cx={32}
        cy={34}
        rx={23}
        ry={26}
        fill={colours.white}
        stroke={colour}
      />
      <Mirrored d={strands.join('')} stroke={colour} strokeWidth={2} />
    </>
  );
}

function Strands({shape = 'q5 24 0 48', width = 2.2, colour}) {
  return (
    <Path
      d={[18, 32, 46].map(x => `M${x} 8${shape}`).join('')}
      stroke={colour}
      strokeWidth={width}
    />
  );
}

const SHAPES = {
  length: Portrait,
  volume: Parting,
  thickness: Strands,
  curl: Strands,
};

const MEASURES = {
  length: {short: {end: 28}, medium: {end: 43}, long: {end: 60}},
  volume: {
    low: {count: 5, gap: 5},
    normal: {count: 11, gap: 3},
    high: {count: 24, gap: 1.5},
  },
  thickness: {fine: {width: 0.8}, medium: {width: 2.4}, coarse: {width: 5}},
  curl: {
    straight: {shape: 'v48'},
    wavy: {shape: 'q6 8 0 16t0 16t0 16'},
    curly: {shape: 'c7 1 7 7 0 8s-7 7 0 8'.repeat(3)},
    coily: {shape: 'c6 0 6 4 0 4s-6 4 0 4'.repeat(6), width: 1.6},
  },
};

export function TraitDrawing({trait, value, isOn}) {
  const Shape = SHAPES[trait];
  return (
    <Svg width={56} height={56} viewBox="0 0 64 64">
      <G
        fill="none"
        strokeWidth={1.2}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Shape
          {...MEASURES[trait][value]}
          colour={isOn ? colours.brand : colours.body}
        />
      </G>
    </Svg>
  );
}
