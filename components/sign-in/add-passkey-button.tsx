import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { RequestError } from "@/components/ui/error-message";
import { Text } from "@/components/ui/text";
import { useAddPasskey } from "@/hooks/account/use-passkeys";
import { useRuntime } from "@/hooks/use-runtime";

export function AddPasskeyButton({ onAdded }: { onAdded?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { passkeys } = useRuntime();
  const addPasskey = useAddPasskey();
  if (!passkeys.isSupported()) {
    return (
      <Text variant="small" className="text-center">
        {t("passkeys.unsupported")}
      </Text>
    );
  }

  return (
    <>
      <Button
        icon="add"
        title={t("passkeys.add")}
        isLoading={addPasskey.isPending}
        onPress={() =>
          addPasskey.mutate(undefined, { onSuccess: (isAdded) => isAdded && onAdded?.() })
        }
      />
      <RequestError error={addPasskey.error} />
    </>
  );
}
