import { isDayNightPattern } from "@paytide/shared";

import type { RosterBlockValues } from "./rosterForm";

type BlockDays = Pick<RosterBlockValues, "onDays" | "offDays">;

export interface RosterPreset {
  label: string;
  blocks: readonly [BlockDays, ...BlockDays[]];
}

export const DAY_NIGHT_NAMES = ["Days", "Nights"];

export const ROSTER_PRESETS: readonly RosterPreset[] = [
  { label: "2:1 weeks", blocks: [{ onDays: "14", offDays: "7" }] },
  { label: "8:6", blocks: [{ onDays: "8", offDays: "6" }] },
  { label: "7:7", blocks: [{ onDays: "7", offDays: "7" }] },
  { label: "4 on 4 off", blocks: [{ onDays: "4", offDays: "4" }] },
  {
    label: "5/2/4/3",
    blocks: [
      { onDays: "5", offDays: "2" },
      { onDays: "4", offDays: "3" },
    ],
  },
  {
    label: "Days then nights",
    blocks: [
      { onDays: "7", offDays: "0" },
      { onDays: "7", offDays: "7" },
    ],
  },
];

export function findRosterPreset(blocks: readonly BlockDays[]): RosterPreset | null {
  return (
    ROSTER_PRESETS.find((preset) => getPatternKey(preset.blocks) === getPatternKey(blocks)) ?? null
  );
}

export function getBlockName(blocks: readonly BlockDays[], index: number): string {
  const pattern = blocks.map(({ offDays }) => ({ offDays: Number(offDays) }));
  const names = isDayNightPattern(pattern) ? DAY_NIGHT_NAMES : [];
  return names[index] ?? `Block ${index + 1}`;
}

function getPatternKey(blocks: readonly BlockDays[]): string {
  return blocks.map(({ onDays, offDays }) => `${onDays}/${offDays}`).join("/");
}
