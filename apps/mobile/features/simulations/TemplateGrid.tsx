import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Card, Column, IconCircle, type IconName } from "@/components/ui";
import { spacing } from "@/theme";

import { TEMPLATE_PRESETS } from "./changePresets";

export function TemplateGrid({ onStartBlank }: { onStartBlank: () => void }): ReactElement {
  return (
    <View style={styles.grid}>
      {TEMPLATE_PRESETS.map((preset) => (
        <TemplateCard
          key={preset.id}
          {...preset}
          onPress={() =>
            router.navigate({ pathname: "/simulations/new", params: { presetId: preset.id } })
          }
        />
      ))}
      <TemplateCard
        icon="flask"
        title="Start blank"
        caption="Mix your own changes"
        onPress={onStartBlank}
      />
    </View>
  );
}

interface TemplateCardProps {
  icon: IconName;
  title: string;
  caption: string;
  onPress: () => void;
}

function TemplateCard({ icon, title, caption, onPress }: TemplateCardProps): ReactElement {
  return (
    <Card aria-label={`${title} template`} onPress={onPress} style={styles.card}>
      <IconCircle name={icon} />
      <Column>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  card: { flexGrow: 1, flexBasis: "40%", gap: spacing.sm, padding: spacing.md + 2 },
});
