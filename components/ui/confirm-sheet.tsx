import { useNavigation } from "@react-navigation/native";
import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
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
  const navigation = useNavigation();
  const closeSheet = (): void => navigation.goBack();

  return (
    <Sheet {...props}>
      {children}
      <RequestError error={mutation.error} />
      <Button
        variant="danger"
        title={confirmTitle}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
      />
      <Button variant="outline" title={t("common.cancel")} onPress={closeSheet} />
    </Sheet>
  );
}
