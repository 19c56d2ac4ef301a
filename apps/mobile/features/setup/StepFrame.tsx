import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  AppText,
  Button,
  Column,
  IconButton,
  IconCircle,
  Row,
  Screen,
  TextButton,
  type ButtonAction,
} from "@/components/ui";
import { useBudgetData } from "@/store";
import { colors, radius, spacing } from "@/theme";

import { hasStepData, STEP_CONTENT } from "./setupSteps";
import type { SetupFlow } from "./useSetupFlow";
import { useStepExit } from "./useStepExit";

export interface StepProps {
  flow: SetupFlow;
}

interface StepFrameProps extends StepProps {
  /** The main button until the step has data, after which that button continues. */
  initialAction?: ButtonAction;
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

export function StepFrame({
  flow,
  initialAction,
  hasUnsavedInput = false,
  children,
}: StepFrameProps): ReactElement {
  const { step, steps, index } = flow;
  const { label, icon, title, description } = STEP_CONTENT[step];
  const { goBack, skipStep } = useStepExit(flow, hasUnsavedInput);
  const hasData = hasStepData(useBudgetData(), step);
  const continueAction = {
    label: index === steps.length - 1 ? "Finish" : "Continue",
    onPress: flow.completeStep,
  };

  return (
    <Screen footer={<Button {...(initialAction && !hasData ? initialAction : continueAction)} />}>
      <Row gap="md" style={styles.toolbar}>
        {goBack && (
          <View style={styles.backButton}>
            <IconButton icon="chevron-left" label="Back" hasCircle={false} onPress={goBack} />
          </View>
        )}
        <Row fill gap="xs" aria-hidden>
          {steps.map((otherStep, otherIndex) => (
            <View
              key={otherStep}
              style={[styles.segment, otherIndex <= index && styles.reachedSegment]}
            />
          ))}
        </Row>
        <TextButton label="Skip" onPress={skipStep} />
      </Row>
      <Column gap="sm" style={styles.introduction}>
        <Row>
          <IconCircle name={icon} />
          <AppText variant="captionStrong" color="accent">
            {steps.length > 1 ? `Step ${index + 1} of ${steps.length} · ${label}` : label}
          </AppText>
        </Row>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="muted">{description}</AppText>
      </Column>
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.sm },
  backButton: { marginHorizontal: -spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
  introduction: { marginBottom: spacing.sm },
});
