import { create } from "zustand";

export interface SystemDialog {
  title: string;
  message: string;
  options: { title: string; onPress: () => void }[];
}

export interface PushBanner {
  id: string;
  title: string;
  body: string;
  onPress: () => void;
}

interface SystemOverlayState {
  dialog: SystemDialog | null;
  banners: PushBanner[];
}

export const useSystemOverlayStore = create<SystemOverlayState>(() => ({
  dialog: null,
  banners: [],
}));

/** Shows a dialog in place of one of the phone's own, and resolves to the chosen option. */
export function showSystemDialog<const Option extends string>(
  title: string,
  message: string,
  optionTitles: Option[],
): Promise<Option> {
  return new Promise((resolve) => {
    const options = optionTitles.map((optionTitle) => ({
      title: optionTitle,
      onPress: () => {
        useSystemOverlayStore.setState({ dialog: null });
        resolve(optionTitle);
      },
    }));
    useSystemOverlayStore.setState({ dialog: { title, message, options } });
  });
}

export function showPushBanner(banner: PushBanner): void {
  useSystemOverlayStore.setState(({ banners }) => ({ banners: [...banners, banner] }));
}

export function hidePushBanner(id: string): void {
  useSystemOverlayStore.setState(({ banners }) => ({
    banners: banners.filter((banner) => banner.id !== id),
  }));
}
