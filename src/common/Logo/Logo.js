import Svg, {Path} from 'react-native-svg';
import {colors} from 'theme';

const COPPER_HIGHLIGHT = '#E8794A';

/** The plumb bob. `lineColor` is the colour of its string. */
export function Logo({size = 44, lineColor = colors.onPrimary}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M10 4h28M24 4v15"
        stroke={lineColor}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M24 18h-5l-5 9 10 19z" fill={COPPER_HIGHLIGHT} />
      <Path d="M24 18h5l5 9-10 19z" fill={colors.primary} />
    </Svg>
  );
}
