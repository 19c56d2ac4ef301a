import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type ColorName } from "@/theme";

import { AppText } from "./AppText";
import { Badge, type BadgeProps } from "./Badge";
import { Icon, IconCircle, type IconName } from "./Icon";
import { Column, Row } from "./layout";
import { Touchable } from "./Touchable";

interface ItemRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Content in place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  badge?: BadgeProps;
  /** Usually a `MoneyText`. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ItemRow(props: ItemRowProps): ReactElement {
  const content = (
    <>
      {props.leading ?? (props.icon && <IconCircle name={props.icon} color={props.iconColor} />)}
      <Column fill>
        <Row style={styles.titleRow}>
          <AppText variant="bodyStrong" color={props.titleColor}>
            {props.title}
          </AppText>
          {props.badge && <Badge {...props.badge} />}
        </Row>
        {Boolean(props.caption) && (
          <AppText variant="caption" color="muted">
            {props.caption}
          </AppText>
        )}
      </Column>
      {props.trailing}
      {props.hasChevron && <Icon name="chevron-right" size={12} color="muted" />}
    </>
  );

  return props.onPress ? (
    <Touchable onPress={props.onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  titleRow: { flexWrap: "wrap", rowGap: 0 },
});
