import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Row } from "@/components/ui";
import { colors, radius, tones, type Tone } from "@/theme";

interface MemberAvatarProps {
  /** Without it, the avatar shows an anonymous person. */
  email?: string;
  tone: Tone;
  isLarge?: boolean;
}

export function MemberAvatar({ email, tone, isLarge }: MemberAvatarProps): ReactElement {
  const { color, fill } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: fill, borderColor: colors[color] },
      ]}
    >
      {email ? (
        <AppText variant={isLarge ? "title" : "label"} color={color} allowFontScaling={false}>
          {email.charAt(0).toUpperCase()}
        </AppText>
      ) : (
        <Icon name="user" size={isLarge ? 26 : 16} color={color} />
      )}
    </View>
  );
}

export function AvatarPair({
  ownerEmail,
  partnerEmail,
}: {
  ownerEmail?: string;
  partnerEmail?: string;
}): ReactElement {
  return (
    <Row justify="center">
      <MemberAvatar isLarge tone="accent" email={ownerEmail} />
      <MemberAvatar isLarge tone="green" email={partnerEmail} />
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  large: { width: 68, height: 68, marginHorizontal: -10, borderWidth: 2 },
});
