import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { useColors } from '../theme';
import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from '../tokens';
import { computeChartGeometry, type ChartData, type ChartPoint } from './chartGeometry';

const BASE_HEIGHT = 130;

interface LineChartProps extends ChartData<ChartPoint & { color?: ColorName }> {
  /** Replaces the drawing for screen readers. */
  summary: string;
  /** Drawn as a dashed horizontal line. */
  referenceValue?: number;
}

/** Fills the width of its parent, whose background must be `surface`. */
export function LineChart({ summary, referenceValue, ...data }: LineChartProps): ReactElement {
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  // SVG text does not follow the system's text size by itself.
  const fontSize = TYPOGRAPHY.tabLabel.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const height = BASE_HEIGHT + 5 * fontSize;
  const { plot, gridPath, linePath, markers, labels, getY } = computeChartGeometry(data, {
    width,
    height,
    fontSize,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Path d={gridPath} stroke={colors.divider} />
        {labels.map(({ text, ...position }, index) => (
          <SvgText
            key={index}
            {...position}
            fontFamily="System"
            fontSize={fontSize}
            fill={colors.textSecondary}
          >
            {text}
          </SvgText>
        ))}
        {referenceValue !== undefined && (
          <Line
            testID="chartReferenceLine"
            x1={plot.left}
            x2={plot.right}
            y1={getY(referenceValue)}
            y2={getY(referenceValue)}
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {markers.map(({ point: { color = 'primary', isHollow }, x, y, path }, index) => (
          <Path
            key={index}
            testID="chartMarker"
            d={path}
            transform={`translate(${x} ${y})`}
            fill={colors[isHollow ? 'surface' : color]}
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
