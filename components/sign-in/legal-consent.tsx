import type { ReactElement } from "react";
import { Trans } from "react-i18next";
import { Text } from "@/components/ui/text";
import { useOpenLegalPage } from "@/hooks/use-open-legal-page";

export function LegalConsent(): ReactElement {
  const openLegalPage = useOpenLegalPage();

  function createLink(page: "terms" | "privacy"): ReactElement {
    return (
      <Text
        role="link"
        variant="caption"
        className="underline"
        onPress={() => openLegalPage(page)}
      />
    );
  }

  return (
    <Text variant="caption" className="text-center">
      <Trans
        i18nKey="signIn.consent"
        components={{ terms: createLink("terms"), privacy: createLink("privacy") }}
      />
    </Text>
  );
}
