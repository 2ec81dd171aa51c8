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

// A head and shoulders. The hair hangs to `end`, stands `body` out from the
// face, and leaves `parting` of the scalp bare on each side.
function Portrait({end = 43, body = 5, parting = 0, colour}) {
  const skin = {fill: colours.white, stroke: colour};
  const [side, top] = [23 - body, 8 - body / 2];
  const hair = [
    `M${32 - parting} ${top}C${side + 5} ${top} ${side} 12 ${side} 22`,
    `L${side - body / 5} ${end - 2}Q${side} ${end + 1} 23.5 ${end}`,
    `L23 21Q${30 - parting} 18 ${32 - parting} 13Z`,
  ];
  return (
    <>
      <Path d={`M22 18h20V${Math.min(end, 46) - 1}H22Z`} fill={colour} />
      <Path
        d="M7 62v-6c0-6 4-8 9-9.5S28 44 28 40v-8h8v8c0 4 7 5 12 6.5S57 50 57 56v6"
        {...skin}
      />
      <Ellipse cx={32} cy={21.5} rx={10} ry={14} {...skin} />
      <Mirrored d={hair.join('')} fill={colour} stroke={colour} />
      <Mirrored d="M26.5 24q1.5 1.5 3 0M30 30l2 .6" stroke={colour} />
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
  volume: Portrait,
  thickness: Strands,
  curl: Strands,
};

const MEASURES = {
  length: {short: {end: 28}, medium: {end: 43}, long: {end: 60}},
  volume: {
    low: {body: 2.5, parting: 1.5},
    normal: {body: 6, parting: 0.9},
    high: {body: 12},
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
    <Svg width={60} height={60} viewBox="0 0 64 64">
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
