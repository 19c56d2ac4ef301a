import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, spacing, tones, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps): ReactElement {
  const { color, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={11} color={color} />}
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.sm },
});
