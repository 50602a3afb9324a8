/** The colors that define one light. */
export interface LightColors<Color> {
  skyTop: Color;
  /** Lies behind text: its luminance must stay below 0.17. */
  skyUpper: Color;
  skyMiddle: Color;
  skyLower: Color;
  skyHorizon: Color;
  /** Multiplies a material on the faces toward the light. */
  lit: Color;
  /** Multiplies a material on the faces away from the light. */
  shade: Color;
  /** Distant materials approach this color. */
  haze: Color;
  water: Color;
  waterFar: Color;
  cloudLit: Color;
  cloudShade: Color;
  sun: Color;
  /** The sky around the sun. */
  glow: Color;
  /** Darkens the picture behind text. */
  scrim: Color;
}

/** The light of each solar phase under a clear sky. */
export const KEY_LIGHTS = {
  dawn: {
    skyTop: "#252f63",
    skyUpper: "#5f5c9a",
    skyMiddle: "#a87ba8",
    skyLower: "#eea2a4",
    skyHorizon: "#ffdcae",
    lit: "#fbc9bb",
    shade: "#736fa6",
    haze: "#dba6b2",
    water: "#3a5590",
    waterFar: "#c9a0b4",
    cloudLit: "#ffd2bd",
    cloudShade: "#a983ad",
    sun: "#fff3dc",
    glow: "#ffc896",
    scrim: "#1e1c58",
  },
  day: {
    skyTop: "#0f4ba0",
    skyUpper: "#2c70c0",
    skyMiddle: "#5ea3e0",
    skyLower: "#9bd0f0",
    skyHorizon: "#e0f3f4",
    lit: "#fffdf4",
    shade: "#8c9fd6",
    haze: "#b4d8ec",
    water: "#0f6c9c",
    waterFar: "#62b0d6",
    cloudLit: "#ffffff",
    cloudShade: "#b9d4ee",
    sun: "#fffef5",
    glow: "#eaf7ff",
    scrim: "#00307e",
  },
  golden: {
    skyTop: "#1d4886",
    skyUpper: "#556ba2",
    skyMiddle: "#ad9bb0",
    skyLower: "#f5bd8c",
    skyHorizon: "#ffdf90",
    lit: "#ffd596",
    shade: "#8378a6",
    haze: "#f2c096",
    water: "#1f628c",
    waterFar: "#e0bc96",
    cloudLit: "#ffe9bd",
    cloudShade: "#d9a39c",
    sun: "#fffae4",
    glow: "#ffd06e",
    scrim: "#10245a",
  },
  dusk: {
    skyTop: "#141a48",
    skyUpper: "#453677",
    skyMiddle: "#8f4a82",
    skyLower: "#dc6470",
    skyHorizon: "#ffa55c",
    lit: "#e08f84",
    shade: "#474278",
    haze: "#ab5a7e",
    water: "#252c68",
    waterFar: "#a85c7c",
    cloudLit: "#ff9f80",
    cloudShade: "#70427c",
    sun: "#ffe2b0",
    glow: "#ff8a48",
    scrim: "#140c3c",
  },
  night: {
    skyTop: "#040818",
    skyUpper: "#0a1533",
    skyMiddle: "#10224a",
    skyLower: "#193362",
    skyHorizon: "#2f5284",
    lit: "#607ec6",
    shade: "#212e5c",
    haze: "#213d6b",
    water: "#091a3a",
    waterFar: "#1f3d6a",
    cloudLit: "#4a6396",
    cloudShade: "#1c315c",
    sun: "#f8f4e3",
    glow: "#2f5284",
    scrim: "#040818",
  },
} satisfies Record<string, LightColors<string>>;
