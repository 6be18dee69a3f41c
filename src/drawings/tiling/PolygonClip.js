import {useId} from 'react';
import {ClipPath, Defs, G, Path} from 'react-native-svg';

/** Clips its children to pathData, whose holes wind against their contours. */
export function PolygonClip({pathData, children}) {
  const clipId = `clip${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={pathData} clipRule="evenodd" />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </>
  );
}
