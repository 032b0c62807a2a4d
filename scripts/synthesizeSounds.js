// Synthesises the three loops from fixed seeds, with no recording: npm run assets:sounds
import { mkdirSync, writeFileSync } from "node:fs";
import { randomLcg } from "d3-random";
import { synthesizeBinaural } from "./sounds/binaural";
import { synthesizeForest } from "./sounds/forest";
import { synthesizeOcean } from "./sounds/ocean";
import { encodeWav } from "./sounds/wav";

const OUTPUT_DIRECTORY = "assets/sounds";

// `peakLevel` is the largest sample as a share of full scale. It balances the loops' loudness.
const SOUNDS = [
  { name: "ocean", channels: synthesizeOcean(randomLcg(11)), peakLevel: 0.85 },
  { name: "forest", channels: synthesizeForest(randomLcg(23)), peakLevel: 0.6 },
  { name: "binaural", channels: synthesizeBinaural(), peakLevel: 0.22 },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, channels, peakLevel } of SOUNDS) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(channels, peakLevel));
}
