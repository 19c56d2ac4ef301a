import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radius, spacing, tones, type Tone } from "@/theme";

import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./layout";
import { TextButton } from "./TextButton";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

/** An inline banner: a hint, a warning, or an error with Retry. */
export function Notice({
  message,
  title,
  tone = "neutral",
  icon,
  action,
}: NoticeProps): ReactElement {
  const { color, fill } = tones[tone];
  return (
    <Row
      gap="md"
      role={tone === "red" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Column fill style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
      </Column>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.md },
  text: { paddingVertical: spacing.sm + 2 },
});
