import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AmountField, NumberField } from "@/components/forms";
import { AppText, Card, Column, Icon, IconButton, Row } from "@/components/ui";
import { spacing } from "@/theme";

import type { IncomeFormValues } from "./incomeForm";
import { getBlockColor } from "./rosterDisplay";

interface RosterBlockFieldsProps {
  blockIndex: number;
  /** Omitted when the roster has a single block. */
  blockName?: string;
  onRemove?: () => void;
}

export function RosterBlockFields({
  blockIndex,
  blockName,
  onRemove,
}: RosterBlockFieldsProps): ReactElement {
  const { control } = useFormContext<IncomeFormValues>();
  const isFirst = blockIndex === 0;
  const path = isFirst ? "roster.firstBlock" : (`roster.extraBlocks.${blockIndex - 1}` as const);
  return (
    <Card>
      {blockName !== undefined && (
        <Row>
          <Icon name="circle" size={10} color={getBlockColor(blockIndex)} />
          <Column fill>
            <AppText variant="bodyStrong" role="heading">
              {blockName}
            </AppText>
          </Column>
          {onRemove && (
            <View style={styles.removeButton}>
              <IconButton
                icon="trash-o"
                label={`Remove ${blockName}`}
                color="muted"
                hasCircle={false}
                onPress={onRemove}
              />
            </View>
          )}
        </Row>
      )}
      <Row gap="md" align="flex-start">
        <Column fill>
          <NumberField control={control} name={`${path}.onDays`} label="Days on" unit="on" />
        </Column>
        <Column fill>
          <NumberField control={control} name={`${path}.offDays`} label="Days off" unit="off" />
        </Column>
      </Row>
      <AmountField
        control={control}
        name={`${path}.ratePerShift`}
        label="Take-home per shift"
        placeholder={isFirst ? "0.00" : "Same as the first"}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the heading as tall as one without a button.
  removeButton: { margin: -spacing.md },
});
