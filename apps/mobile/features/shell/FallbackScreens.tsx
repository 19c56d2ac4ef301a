import { router, type ErrorBoundaryProps } from "expo-router";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui";
import { colors, spacing } from "@/theme";

/** Uses no context, because the error boundary renders outside the app's providers. */
function FallbackScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState {...props} />
    </View>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FallbackScreen
      icon="exclamation-triangle"
      title="Something went wrong"
      message="Everything you saved is still on this phone."
      action={{ label: "Retry", onPress: retry }}
    />
  );
}

export function UnknownLinkScreen(): ReactElement {
  return (
    <FallbackScreen
      icon="chain-broken"
      title="That link doesn't work"
      message="It may be incomplete, or the item may have been deleted."
      action={{ label: "Go to Home", onPress: () => router.replace("/") }}
    />
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
});
