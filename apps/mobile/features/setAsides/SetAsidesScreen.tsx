import { listSetAsideStates, summarizeSetAsides } from "@paytide/shared";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  EmptyState,
  IconButton,
  RowGroup,
  Screen,
  Section,
  StatCard,
  StatRow,
  useFormatAmount,
  usePagedItems,
} from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";
import { spacing } from "@/theme";

import { ReservationSheet } from "./ReservationSheet";
import { RestartPrompts } from "./RestartPrompts";
import { SetAsideCard } from "./SetAsideCard";
import { SetAsideRow } from "./SetAsideRow";
import { SuggestedSetAsides } from "./SuggestedSetAsides";

const INITIAL_CLOSED_COUNT = 5;

function openNewSetAside(): void {
  router.navigate("/set-aside/new");
}

function ClosedSetAsides(): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const states = useMemo(
    () => listSetAsideStates(budgetData, { today }).filter(({ status }) => status === "closed"),
    [budgetData, today],
  );
  const { visibleItems, showMoreButton } = usePagedItems(states, INITIAL_CLOSED_COUNT);
  return states.length === 0 ? null : (
    <Section title="Closed">
      <RowGroup>
        {visibleItems.map((state) => (
          <SetAsideRow key={state.setAside.id} state={state} />
        ))}
      </RowGroup>
      {showMoreButton}
    </Section>
  );
}

export function SetAsidesScreen(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const formatAmount = useFormatAmount();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedSetAside = budgetData.setAsides.find(({ id }) => id === selectedId);
  const { openSetAsides, savedAmount, nextPayAmount } = useMemo(
    () => summarizeSetAsides(budgetData, { today, bufferAmount }),
    [budgetData, today, bufferAmount],
  );
  const hasOpenSetAsides = openSetAsides.length > 0;

  return (
    <Screen
      title="Set-asides"
      isScrollable={false}
      actions={<IconButton icon="plus" label="Add set-aside" onPress={openNewSetAside} />}
    >
      <FlashList
        data={openSetAsides}
        keyExtractor={({ setAside }) => setAside.id}
        renderItem={({ item }) => (
          <SetAsideCard progress={item} onTypeAmount={() => setSelectedId(item.setAside.id)} />
        )}
        ListHeaderComponent={
          hasOpenSetAsides ? (
            <Column style={styles.block}>
              <StatRow>
                <StatCard label="Put aside" value={formatAmount(savedAmount)} />
                <StatCard label="From next pay" value={formatAmount(nextPayAmount)} />
              </StatRow>
            </Column>
          ) : null
        }
        ListEmptyComponent={
          <Column style={styles.block}>
            <EmptyState
              icon="tint"
              title="Get ahead of the big costs"
              message="Put a little aside from each pay for rego, insurance or a holiday, so the money is there on the day."
              action={{ label: "Add a set-aside", onPress: openNewSetAside }}
            />
          </Column>
        }
        ListFooterComponent={
          <Column gap="md">
            {hasOpenSetAsides && (
              <AppText variant="caption" color="muted" align="center">
                Drag the white handle, or tap the amount to type it.
              </AppText>
            )}
            <RestartPrompts />
            <SuggestedSetAsides />
            <ClosedSetAsides />
          </Column>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {selectedSetAside && (
        <ReservationSheet setAside={selectedSetAside} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  block: { marginBottom: spacing.md },
});
