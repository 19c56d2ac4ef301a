import { computeSafeToSpend, formatDate, getLatestBalance } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { IconButton, Notice, Screen, TextButton, useFormatAmount } from "@/components/ui";
import { describeBalanceAge, isBalanceStale, UpdateBalanceSheet } from "@/features/balance";
import { useEventSheet } from "@/features/events";
import { ActiveLogbooksSection } from "@/features/garage";
import { HomeReminders } from "@/features/reminders";
import { SetAsideTiles, TransferPrompts } from "@/features/setAsides";
import { FinishSetupCard } from "@/features/setup";
import { SharingNotices } from "@/features/sharing";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { ExpectedIncomeSection, LateEventsSection, NextBillsSection } from "./EventSections";
import { ExplanationSheet } from "./ExplanationSheet";
import { listHomeEvents } from "./listHomeEvents";
import { PayCycleTrack } from "./PayCycleTrack";
import { SafeToSpendMeter } from "./SafeToSpendMeter";

/** The screen width at which "Wednesday 30 Sep" fits beside the header's buttons. */
const MIN_LONG_DATE_WIDTH = 375;

export function HomeScreen(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const { width, fontScale } = useWindowDimensions();
  const hasLongDate = width / fontScale >= MIN_LONG_DATE_WIDTH;
  const formatAmount = useFormatAmount();
  const { openEvent, eventSheet } = useEventSheet();
  const [openSheet, setOpenSheet] = useState<"balance" | "explanation" | null>(null);
  const safeToSpend = useMemo(
    () => computeSafeToSpend(budgetData, { today, bufferAmount }),
    [budgetData, today, bufferAmount],
  );
  const { lateEvents, nextOneOffIncome, nextBills } = useMemo(
    () => listHomeEvents(budgetData, { safeToSpend, today }),
    [budgetData, safeToSpend, today],
  );
  const latestBalance = useMemo(() => getLatestBalance(budgetData, { today }), [budgetData, today]);
  // No-break spaces make the age wrap as one phrase.
  const ageText = describeBalanceAge(latestBalance, today).replace(/ /g, "\u00A0");
  const openBalanceSheet = (): void => setOpenSheet("balance");
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      isTab
      title={hasLongDate ? formatDate(today, "longWeekdayDayMonth") : formatDate(today)}
      subtitle={`Balance ${formatAmount(safeToSpend.accountBalance)} · ${ageText}`}
      actions={
        <>
          <TextButton
            label="Update"
            accessibilityLabel="Update balance"
            onPress={openBalanceSheet}
          />
          <IconButton
            icon="plus"
            label="Add expense"
            onPress={() => router.navigate("/transaction/new")}
          />
        </>
      }
    >
      <SharingNotices />
      <SafeToSpendMeter safeToSpend={safeToSpend} onExplain={() => setOpenSheet("explanation")} />
      <LateEventsSection events={lateEvents} onOpenEvent={openEvent} />
      {isBalanceStale(latestBalance, today) && (
        <Notice
          icon="clock-o"
          message="Check your balance against the bank to keep this figure right."
          action={{ label: "Check now", onPress: openBalanceSheet }}
        />
      )}
      <TransferPrompts />
      <FinishSetupCard />
      <PayCycleTrack safeToSpend={safeToSpend} />
      <HomeReminders />
      {nextOneOffIncome && (
        <ExpectedIncomeSection event={nextOneOffIncome} onOpenEvent={openEvent} />
      )}
      <NextBillsSection events={nextBills} onOpenEvent={openEvent} />
      <SetAsideTiles />
      <ActiveLogbooksSection />
      {openSheet === "balance" && <UpdateBalanceSheet onClose={closeSheet} />}
      {openSheet === "explanation" && (
        <ExplanationSheet safeToSpend={safeToSpend} onClose={closeSheet} />
      )}
      {eventSheet}
    </Screen>
  );
}
