import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { scaleSize, SPACING } from "../../theme";
import { useColumnWidth } from "../../useColumnWidth";
import { HeightAxis, TimeAxis } from "./Axes";
import { buildGraphLayout, type GraphInput } from "./graphLayout";
import { ExtremeMarkers, NowMarker } from "./Markers";
import { NightBands } from "./NightBands";
import { TideCurve } from "./TideCurve";

const GRAPH_HEIGHT = scaleSize(236);

export const TideGraph = memo(function TideGraph(input: GraphInput) {
  // The graph extends over the screen's side padding.
  const layout = buildGraphLayout(input, useColumnWidth() + 2 * SPACING.lg, GRAPH_HEIGHT);
  return (
    <View accessible role="img" aria-label={layout.summary} style={styles.graph}>
      <Svg width={layout.width} height={layout.height}>
        <NightBands layout={layout} />
        <HeightAxis layout={layout} />
        <TimeAxis layout={layout} />
        <TideCurve layout={layout} />
        <ExtremeMarkers layout={layout} />
        <NowMarker layout={layout} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  graph: { alignSelf: "center" },
});
