import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { Button } from "./button";
import { RequestError } from "./error-message";
import { Sheet } from "./sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmTitle: string;
  mutation: UseMutationResult<unknown, Error, void>;
  children?: ReactNode;
}

/** Asks before running a destructive `mutation`, and closes when it succeeds. */
export function ConfirmSheet({
  confirmTitle,
  mutation,
  children,
  ...props
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  return (
    <Sheet {...props}>
      {children}
      <RequestError error={mutation.error} />
      <Button
        variant="danger"
        title={confirmTitle}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: closeScreen })}
      />
      <Button variant="outline" title={t("common.cancel")} onPress={closeScreen} />
    </Sheet>
  );
}
