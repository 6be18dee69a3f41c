import Svg, {Circle, Line, Path, Rect} from 'react-native-svg';
import {colors} from 'theme';

/** A laser measure pointing at a wall. Its beam is solid once it is connected. */
export function LaserPicture({isConnected = false}) {
  return (
    <Svg width={280} height={96} viewBox="0 0 280 96">
      <Rect x={262} y={4} width={12} height={88} rx={2} fill={colors.wall} />
      <Line
        x1={130}
        y1={48}
        x2={262}
        y2={48}
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray={isConnected ? undefined : '2 8'}
        strokeLinecap="round"
      />
      {isConnected && <Circle cx={262} cy={48} r={5} fill={colors.primary} />}
      <Rect
        x={120}
        y={38}
        width={12}
        height={20}
        rx={3}
        fill={colors.primary}
      />
      <Rect
        x={6}
        y={20}
        width={120}
        height={56}
        rx={14}
        fill={colors.navigation}
      />
      <Rect x={68} y={30} width={46} height={36} rx={6} fill={colors.glass} />
      <Path
        d="M85 42l12 12-6 6V36l6 6-12 12"
        fill="none"
        stroke={colors.selection}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={48} cy={48} r={11} fill={colors.primary} />
      <Circle cx={23} cy={38} r={4} fill={colors.onNavigation} />
      <Circle cx={23} cy={58} r={4} fill={colors.onNavigation} />
    </Svg>
  );
}
