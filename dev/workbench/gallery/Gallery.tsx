import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SCENE_IDS, SCENE_NAMES, type SceneId } from "@/almanac/sceneId";
import { SPACING } from "@/components/theme";
import {
  SAMPLE_CONDITION_CODES,
  SAMPLE_CROPS,
  SAMPLE_LIGHTS,
  type SampleCrop,
  type SampleLight,
} from "@/dev/contactSheets/samples";
import { Choice } from "../Choice";
import { SampleView } from "./SampleView";

const TIDE_LEVELS = [0, 0.25, 0.5, 0.75, 1];
const MOON_PHASES = [0, 0.1, 0.25, 0.36, 0.5, 0.64, 0.75, 0.9];

export default function Gallery() {
  const [sceneId, setSceneId] = useState<SceneId>("coastal");
  const [light, setLight] = useState<SampleLight>("golden");
  const [conditionCode, setConditionCode] = useState("MostlyClear");
  const [tideLevel, setTideLevel] = useState(0.25);
  const [moonPhase, setMoonPhase] = useState(0.36);
  const [crop, setCrop] = useState<SampleCrop>("phone");
  const [timeLapse, setTimeLapse] = useState("Off");

  return (
    <View style={styles.gallery}>
      <ScrollView horizontal testID="gallery-picture" style={styles.picture}>
        <SampleView
          sample={{ sceneId, light, conditionCode, tideLevel, moonPhase, crop }}
          isTimeLapse={timeLapse === "On"}
        />
      </ScrollView>
      <View style={styles.controls}>
        <Choice
          label="Landscape"
          options={SCENE_IDS}
          value={sceneId}
          onChange={setSceneId}
          getOptionLabel={(id) => SCENE_NAMES[id]}
        />
        <Choice label="Light" options={SAMPLE_LIGHTS} value={light} onChange={setLight} />
        <Choice
          label="Weather"
          options={SAMPLE_CONDITION_CODES}
          value={conditionCode}
          onChange={setConditionCode}
        />
        <Choice
          label="Tide level"
          options={TIDE_LEVELS}
          value={tideLevel}
          onChange={setTideLevel}
        />
        <Choice
          label="Moon phase"
          options={MOON_PHASES}
          value={moonPhase}
          onChange={setMoonPhase}
        />
        <Choice
          label="Time-lapse"
          options={["Off", "On"]}
          value={timeLapse}
          onChange={setTimeLapse}
        />
        <Choice label="Crop" options={SAMPLE_CROPS} value={crop} onChange={setCrop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: SPACING.lg },
  picture: { flexGrow: 0, maxWidth: "100%" },
  controls: { flex: 1, minWidth: 280, gap: SPACING.sm },
});
