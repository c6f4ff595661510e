import { useId, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme-colors";
import type { DailyPrice } from "@/lib/api/generated";
import { formatDay } from "@/lib/format/dates";
import { formatPrice } from "@/lib/format/numbers";
import { computeChartLayout, findPointAt } from "@/lib/price-chart";

const CHART_HEIGHT = 124;
const LABEL_HEIGHT = 16;
/** A shorter horizontal movement is left to the page's vertical scrolling. */
const DRAG_THRESHOLD = 6;

interface PriceChartProps {
  history: DailyPrice[];
  currency: string;
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
}

export function PriceChart({
  history,
  currency,
  selectedDate,
  onSelectDate,
}: PriceChartProps): ReactElement {
  const colors = useThemeColors();
  const fillId = useId();
  const [width, setWidth] = useState(0);
  const { points, gridLines, axisDates, linePath, areaPath } = computeChartLayout(
    history,
    width,
    CHART_HEIGHT,
  );
  const selectedPoint = points.find((point) => point.date === selectedDate);
  const marker = selectedPoint ?? points.at(-1);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => onSelectDate(findPointAt(points, x)?.date))
    .onUpdate(({ x }) => onSelectDate(findPointAt(points, x)?.date))
    .onFinalize(() => onSelectDate(undefined));

  return (
    <View className="flex-row gap-1">
      <View className="flex-1 gap-1">
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View
            style={{ height: CHART_HEIGHT }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            <Svg width={width} height={CHART_HEIGHT}>
              <Defs>
                <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={colors.primary} stopOpacity={0.22} />
                  <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              {gridLines.map(({ price, y }) => (
                <Line
                  key={price}
                  x1={0}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.border}
                  strokeDasharray="3 4"
                />
              ))}
              <Path d={areaPath} fill={`url(#${fillId})`} />
              <Path
                d={linePath}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {selectedPoint && (
                <Line
                  x1={selectedPoint.x}
                  x2={selectedPoint.x}
                  y1={0}
                  y2={CHART_HEIGHT}
                  stroke={colors.secondary}
                />
              )}
              {marker && (
                <Circle
                  cx={marker.x}
                  cy={marker.y}
                  r={5}
                  fill={colors.primary}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              )}
            </Svg>
          </View>
        </GestureDetector>
        <View className="flex-row justify-between">
          {axisDates.map((date) => (
            <Text key={date} variant="caption">
              {formatDay(date)}
            </Text>
          ))}
        </View>
      </View>
      <View className="items-end">
        {gridLines.map(({ price, y }, index) => (
          // Labels stay in the flow so that the widest one sets the column's width.
          <Text
            key={price}
            variant="caption"
            allowFontScaling={false}
            style={{ top: y - (index + 0.5) * LABEL_HEIGHT }}
          >
            {formatPrice(price, currency)}
          </Text>
        ))}
      </View>
    </View>
  );
}
