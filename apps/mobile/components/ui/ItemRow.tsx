import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type ColorName } from "@/theme";

import { AppText } from "./AppText";
import { Badge, type BadgeProps } from "./Badge";
import { Icon, IconCircle, type IconName } from "./Icon";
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
  /** Tells screen readers which row of a list of options is the current one. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ItemRow(props: ItemRowProps): ReactElement {
  const content = (
    <>
      {props.leading ?? (props.icon && <IconCircle name={props.icon} color={props.iconColor} />)}
      <View style={styles.body}>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" color={props.titleColor}>
              {props.title}
            </AppText>
            {props.badge && <Badge {...props.badge} />}
          </View>
          {Boolean(props.caption) && (
            <AppText variant="caption" color="muted">
              {props.caption}
            </AppText>
          )}
        </View>
        {props.trailing}
      </View>
      {props.hasChevron && <Icon name="chevron-right" size={12} color="muted" />}
    </>
  );

  return props.onPress ? (
    <Touchable aria-selected={props.isSelected} onPress={props.onPress} style={styles.row}>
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
  // Trailing content that needs more than half of the width wraps under the text.
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
  },
  text: { flexGrow: 1, flexBasis: "50%" },
  titleRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
