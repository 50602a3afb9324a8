import { memo, useId } from "react";
import { Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";
import type { Palette, Shape } from "@/scenes/drawing";

interface ShapeViewProps {
  shape: Shape;
  palette: Palette;
  opacity: number;
}

/** A new palette re-renders only the shapes whose own colors changed. */
function arePropsEqual(previous: ShapeViewProps, next: ShapeViewProps): boolean {
  const { paint } = next.shape;
  const colorSources = paint.type === "solid" ? [paint] : paint.stops;
  return (
    previous.shape === next.shape &&
    previous.opacity === next.opacity &&
    colorSources.every(({ slot }) => previous.palette[slot] === next.palette[slot])
  );
}

export const ShapeView = memo(function ShapeView({ shape, palette, opacity }: ShapeViewProps) {
  const gradientId = useId();
  const { path, paint } = shape;
  if (paint.type === "solid") {
    return <Path d={path} fill={palette[paint.slot]} fillOpacity={paint.opacity * opacity} />;
  }

  const gradientProps = { id: gradientId, gradientUnits: "userSpaceOnUse" } as const;
  const stops = paint.stops.map((stop, index) => (
    <Stop
      key={index}
      offset={stop.offset}
      stopColor={palette[stop.slot]}
      stopOpacity={stop.opacity}
    />
  ));
  return (
    <>
      <Defs>
        {paint.type === "linear" ? (
          <LinearGradient
            {...gradientProps}
            x1={paint.x1}
            y1={paint.y1}
            x2={paint.x2}
            y2={paint.y2}
          >
            {stops}
          </LinearGradient>
        ) : (
          <RadialGradient {...gradientProps} cx={paint.cx} cy={paint.cy} r={paint.radius}>
            {stops}
          </RadialGradient>
        )}
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} fillOpacity={opacity} />
    </>
  );
}, arePropsEqual);
