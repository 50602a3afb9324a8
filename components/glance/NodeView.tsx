import { use } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { MIN_TEXT_SCALE, type GlanceAction, type ResolvedNode } from "@/glance/layout";
import { ArtView } from "./ArtView";
import { FontStylesContext } from "./FontStylesContext";
import { GaugeView } from "./GaugeView";
import { GradientView } from "./GradientView";
import { MeasuredView } from "./MeasuredView";
import { getMainAxis, getNodeStyle, type Axis } from "./nodeStyle";
import { PlotView } from "./PlotView";
import { SymbolView } from "./SymbolView";

// The line height of the system font, as a multiple of its size.
const LINE_HEIGHT_RATIO = 1.19;

const TEXT_ALIGNMENTS = { start: "left", center: "center", end: "right" } as const;

interface RenderOptions {
  /** Multiplies every length and font size. */
  scale: number;
  onAction?: (action: GlanceAction) => void;
}

/** Fills its parent with `nodes`, centered, from back to front. */
export function NodeLayers({ nodes, ...options }: RenderOptions & { nodes: ResolvedNode[] }) {
  return nodes.map((node, index) => (
    <View key={index} style={[StyleSheet.absoluteFill, styles.layer, styles.passThrough]}>
      <NodeView node={node} parentAxis="height" {...options} />
    </View>
  ));
}

export function NodeView({
  node,
  parentAxis,
  ...options
}: RenderOptions & { node: ResolvedNode; parentAxis: Axis }) {
  const { action, label } = node;
  const { scale, onAction } = options;
  const style = getNodeStyle(node, parentAxis, scale);
  const content = <NodeContent node={node} {...options} />;
  if (action && onAction) {
    return (
      <Pressable role="button" aria-label={label} style={style} onPress={() => onAction(action)}>
        {content}
      </Pressable>
    );
  }
  const labelProps = label && ({ accessible: true, role: "img", "aria-label": label } as const);
  return (
    <View {...labelProps} style={[style, styles.passThrough]}>
      {content}
    </View>
  );
}

function NodeContent({ node, ...options }: RenderOptions & { node: ResolvedNode }) {
  const fontStyles = use(FontStylesContext);
  const { scale } = options;
  switch (node.kind) {
    case "vstack":
    case "hstack":
      return node.children.map((child, index) => (
        <NodeView key={index} node={child} parentAxis={getMainAxis(node)} {...options} />
      ));
    case "zstack":
      return <NodeLayers nodes={node.children} {...options} />;
    case "spacer":
      return null;
    case "text":
      return (
        <Text
          adjustsFontSizeToFit
          allowFontScaling={false}
          minimumFontScale={MIN_TEXT_SCALE}
          numberOfLines={node.maxLines}
          style={[
            fontStyles[node.weight],
            {
              color: node.color,
              fontSize: node.size * scale,
              lineHeight: node.size * scale * LINE_HEIGHT_RATIO,
              textAlign: TEXT_ALIGNMENTS[node.align ?? "center"],
            },
          ]}
        >
          {node.text}
        </Text>
      );
    case "symbol":
      return <SymbolView symbol={node.symbol} size={node.size * scale} color={node.color} />;
    case "gradient":
      return (
        <MeasuredView>{(size) => <GradientView colors={node.colors} {...size} />}</MeasuredView>
      );
    case "gauge":
      return (
        <MeasuredView>{(size) => <GaugeView node={node} scale={scale} {...size} />}</MeasuredView>
      );
    case "graph":
      return (
        <MeasuredView>{(size) => <PlotView node={node} scale={scale} {...size} />}</MeasuredView>
      );
    case "drawing":
      return <MeasuredView>{(size) => <ArtView node={node} {...size} />}</MeasuredView>;
  }
}

const styles = StyleSheet.create({
  layer: { alignItems: "center", justifyContent: "center" },
  passThrough: { pointerEvents: "box-none" },
});
