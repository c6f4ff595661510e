import { Fragment, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import {
  hidePushBanner,
  useSystemOverlayStore,
  type PushBanner,
  type SystemDialog,
} from "./system-overlay-store";

// Tailwind does not scan dev/, which keeps its styles out of the production bundle.
const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    backgroundColor: "#0008",
  },
  dialog: { gap: 8, margin: 12, marginBottom: 36, padding: 16 },
  banners: { position: "absolute", top: 52, left: 12, right: 12, gap: 8 },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    padding: 12,
    boxShadow: "0 8px 24px #0004",
  },
  bannerText: { flex: 1 },
});

/** On iOS a native modal covers every view of the app's own window. */
const OverlayContainer = Platform.OS === "ios" ? FullWindowOverlay : Fragment;

function Dialog({ dialog }: { dialog: SystemDialog }): ReactElement {
  return (
    <View style={styles.backdrop}>
      <Card role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
        <Text variant="largeStrong">{dialog.title}</Text>
        <Text variant="small" selectable>
          {dialog.message}
        </Text>
        {dialog.options.map((option, index) => (
          <Button
            key={option.title}
            size="medium"
            variant={index === 0 ? "primary" : "outline"}
            {...option}
          />
        ))}
      </Card>
    </View>
  );
}

function Banner({ banner }: { banner: PushBanner }): ReactElement {
  const { id, title, body, onPress } = banner;
  return (
    <Card style={styles.banner}>
      <View style={styles.bannerText}>
        <Touchable
          label={`Notification: ${title}. ${body}`}
          onPress={() => {
            hidePushBanner(id);
            onPress();
          }}
        >
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small">{body}</Text>
        </Touchable>
      </View>
      <IconButton icon="close" label="Dismiss" onPress={() => hidePushBanner(id)} />
    </Card>
  );
}

/** Draws what the phone's system would: store sheets, permission dialogs and push banners. */
export function SystemOverlay(): ReactElement | null {
  const { dialog, banners } = useSystemOverlayStore();
  if (!dialog && banners.length === 0) return null;
  return (
    <OverlayContainer>
      <View style={styles.banners}>
        {banners.map((banner) => (
          <Banner key={banner.id} banner={banner} />
        ))}
      </View>
      {dialog && <Dialog dialog={dialog} />}
    </OverlayContainer>
  );
}
