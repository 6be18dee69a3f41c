import {Circle, G, Text} from 'react-native-svg';
import {VARIANT_COLORS} from 'drawings/common/variants';
import {colors, fonts} from 'theme';
import {WALL_BADGE_RADIUS_PX} from './badgeLayout';

/** A wall's letter in a circle at a px point. variant is 'default', 'selected' or 'error'. */
export function WallBadge({centre, label, variant}) {
  const isDefault = variant === 'default';
  return (
    <G transform={`translate(${centre.x} ${centre.y})`}>
      <Circle
        r={WALL_BADGE_RADIUS_PX}
        fill={isDefault ? colors.surface : VARIANT_COLORS[variant]}
        stroke={isDefault ? colors.border : 'none'}
      />
      <Text
        y={4.5}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={13}
        fill={isDefault ? colors.textSecondary : colors.surface}>
        {label}
      </Text>
    </G>
  );
}
