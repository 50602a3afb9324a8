import { useEffect, useState } from "react";
import { getMoonState } from "@/almanac/sky/moon";
import { getSunState } from "@/almanac/sky/sun";
import { DrawingView } from "@/components/scene/DrawingView";
import { Scene } from "@/components/scene/Scene";
import {
  createSampleMoment,
  getSamplePicture,
  SAMPLE_FRAMES,
  SAMPLE_LATITUDE,
  type Sample,
} from "@/dev/contactSheets/samples";
import { MINUTE_MS } from "@/utils/time";

interface SampleViewProps {
  sample: Sample;
  /** Replaces the sample's sun and moon with the real ones, advancing on every frame. */
  isTimeLapse: boolean;
}

const OBSERVER = { lat: SAMPLE_LATITUDE, lon: 0 };
const TIME_LAPSE_START = Date.UTC(2027, 0, 18, 6);
const TIME_LAPSE_STEP_MS = 3 * MINUTE_MS;

function useTimeLapseInstant(isRunning: boolean): number {
  const [instant, setInstant] = useState(TIME_LAPSE_START);
  useEffect(() => {
    if (!isRunning) return;
    const requestId = requestAnimationFrame(() => setInstant(instant + TIME_LAPSE_STEP_MS));
    return () => cancelAnimationFrame(requestId);
  }, [isRunning, instant]);
  return instant;
}

export function SampleView({ sample, isTimeLapse }: SampleViewProps) {
  const instant = useTimeLapseInstant(isTimeLapse);
  const moment = {
    ...createSampleMoment(sample),
    ...(isTimeLapse && {
      sun: getSunState(OBSERVER, instant),
      moon: getMoonState(OBSERVER, instant),
    }),
  };
  const { width, height, detail, textRegion } = SAMPLE_FRAMES[sample.crop];
  if (detail === "glance") return <DrawingView {...getSamplePicture(sample, moment)} />;
  return (
    <Scene
      sceneId={sample.sceneId}
      moment={moment}
      latitude={SAMPLE_LATITUDE}
      width={width}
      height={height}
      textRegion={textRegion}
      isAnimated
    />
  );
}
