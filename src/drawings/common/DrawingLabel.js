import {G, Rect, Text} from 'react-native-svg';
import {colors, fonts} from 'theme';
import {LABEL_FONT_SIZE, LABEL_HEIGHT_PX, getLabelWidth} from './labelLayout';
import {VARIANT_COLORS} from './variants';

/** Text centred on (x, y) in px. The 'selected' and 'error' variants are filled badges. */
export function DrawingLabel({x, y, text, variant = 'default', angleDeg = 0}) {
  const hasBadge = variant !== 'default';
  const widthPx = getLabelWidth(text) + 4;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angleDeg})`}>
      {hasBadge && (
        <Rect
          x={-widthPx / 2}
          y={-LABEL_HEIGHT_PX / 2}
          width={widthPx}
          height={LABEL_HEIGHT_PX}
          rx={6}
          fill={VARIANT_COLORS[variant]}
        />
      )}
      <Text
        y={LABEL_FONT_SIZE * 0.36}
        textAnchor="middle"
        fontFamily={fonts.medium}
        fontSize={LABEL_FONT_SIZE}
        fill={hasBadge ? colors.surface : VARIANT_COLORS.default}>
        {String(text)}
      </Text>
    </G>
  );
}
