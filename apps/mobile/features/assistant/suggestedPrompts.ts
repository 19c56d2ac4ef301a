import type { IconName } from "@/components/ui";

/** `label` is the short form that is shown once the thread has started. */
export const SUGGESTED_PROMPTS: { icon: IconName; label: string; text: string }[] = [
  { icon: "credit-card", label: "Safe to spend", text: "What can I spend before payday?" },
  { icon: "pie-chart", label: "My spending", text: "Where is my money going?" },
  {
    icon: "plane",
    label: "Save for a holiday",
    text: "Help me save $2,000 for a holiday in 6 months",
  },
  { icon: "laptop", label: "Afford a laptop?", text: "Can I afford a $1,200 laptop?" },
  { icon: "line-chart", label: "A year from now", text: "What will my balance be in a year?" },
];
