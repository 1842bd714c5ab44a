import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { FILLS, THEMES } from '@/constants/theme';

import { NIGHT_MAP } from './night-map-geometry';

const { colors, map } = THEMES.dark;
const ROUND_ENDS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The Welcome illustration: an imaginary town at night, with a route along its lit streets. */
export const NightMap = memo(function NightMap() {
  const { width, height, rotationDeg, start } = NIGHT_MAP;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMin slice"
      >
        <Rect width={width} height={height} fill={map.land} />
        <G transform={`rotate(${rotationDeg} ${width / 2} ${height / 2})`}>
          <Path d={NIGHT_MAP.buildings} fill={map.building} />
          <Path d={NIGHT_MAP.parks} fill={map.park} />
          <Path d={NIGHT_MAP.parkPaths} {...ROUND_ENDS} stroke={map.road} strokeWidth={1.2} />
          <Path
            d={NIGHT_MAP.streets}
            {...ROUND_ENDS}
            stroke={map.road}
            strokeWidth={3.5}
            opacity={0.75}
          />
          <Path d={NIGHT_MAP.river} {...ROUND_ENDS} stroke={map.water} strokeWidth={30} />
          <Path d={NIGHT_MAP.avenues} {...ROUND_ENDS} stroke={map.road} strokeWidth={10} />
          <Path
            d={NIGHT_MAP.lamps}
            {...ROUND_ENDS}
            stroke={map.route}
            strokeWidth={15}
            opacity={0.07}
          />
          <Path
            d={NIGHT_MAP.lamps}
            {...ROUND_ENDS}
            stroke={map.route}
            strokeWidth={8}
            opacity={0.2}
          />
          <Path d={NIGHT_MAP.lamps} {...ROUND_ENDS} stroke={colors.accentText} strokeWidth={3} />
          <Path
            d={NIGHT_MAP.route}
            {...ROUND_ENDS}
            stroke={map.route}
            strokeWidth={24}
            opacity={0.1}
          />
          <Path d={NIGHT_MAP.route} {...ROUND_ENDS} stroke={map.routeOutline} strokeWidth={11} />
          <Path d={NIGHT_MAP.route} {...ROUND_ENDS} stroke={map.route} strokeWidth={7} />
          <Circle cx={start.x} cy={start.y} r={24} fill={FILLS.cctv} opacity={0.22} />
          <Circle
            cx={start.x}
            cy={start.y}
            r={9}
            fill={FILLS.cctv}
            stroke={FILLS.white}
            strokeWidth={3}
          />
          {NIGHT_MAP.pins.map(({ x, y, fill, glyph }) => (
            <G key={fill} transform={`translate(${x} ${y}) rotate(${-rotationDeg})`}>
              <Path
                d={NIGHT_MAP.pinOutline}
                fill={fill}
                stroke={FILLS.white}
                strokeWidth={2.2}
                strokeLinejoin="round"
              />
              <Path d={glyph} fill={FILLS.white} fillRule="evenodd" />
            </G>
          ))}
        </G>
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="nightMapFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.6} />
            <Stop offset="0.16" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.72" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#nightMapFade)" />
      </Svg>
    </View>
  );
});
