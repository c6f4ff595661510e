import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionHeading } from "@/components/sign-in/action-heading";
import { AddPasskeyButton } from "@/components/sign-in/add-passkey-button";
import { CodeStep } from "@/components/sign-in/code-step";
import { EmailForm } from "@/components/sign-in/email-form";
import { LegalConsent } from "@/components/sign-in/legal-consent";
import { PasskeySignIn } from "@/components/sign-in/passkey-sign-in";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ModalScreen } from "@/components/ui/modal-screen";
import { useUserId } from "@/hooks/account/use-user-id";
import { useCloseScreen } from "@/hooks/use-close-screen";
import { useResumeOnClose } from "@/hooks/use-resume-on-close";
import { useRuntime } from "@/hooks/use-runtime";
import type { SignInResult } from "@/lib/api/generated";
import type { ScreenProps } from "@/lib/navigation";

export function SignInScreen({ route }: ScreenProps<"SignIn">): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { action, hasSessionExpired } = route.params;
  const arePasskeysSupported = useRuntime().passkeys.isSupported();
  const isSignedIn = useUserId() !== undefined;
  const [step, setStep] = useState<"email" | "code" | "passkeyOffer" | "done">("email");
  const [email, setEmail] = useState("");
  const headingType = action?.type ?? (hasSessionExpired ? "expired" : "default");
  const finishSignIn = (): void => setStep("done");

  useResumeOnClose(action, isSignedIn);

  // Closing from an effect ensures a render as the signed-in user, whom the resumed action needs.
  useEffect(() => {
    if (step === "done") closeScreen();
  }, [step, closeScreen]);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setStep("code");
  }

  function handleEmailSignIn({ isNewUser }: SignInResult): void {
    if (isNewUser && arePasskeysSupported) setStep("passkeyOffer");
    else finishSignIn();
  }

  return (
    <ModalScreen>
      {step === "email" && (
        <>
          <ActionHeading action={action} textKey={`signIn.headings.${headingType}`} />
          <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
          {arePasskeysSupported && <PasskeySignIn onSignedIn={finishSignIn} />}
          <LegalConsent />
        </>
      )}
      {step === "code" && (
        <CodeStep email={email} onBack={() => setStep("email")} onSignedIn={handleEmailSignIn} />
      )}
      {step === "passkeyOffer" && (
        <EmptyState
          icon="finger-print"
          title={t("signIn.offerTitle")}
          message={t("signIn.offerMessage")}
        >
          <AddPasskeyButton onAdded={finishSignIn} />
          <Button variant="plain" size="medium" title={t("common.notNow")} onPress={finishSignIn} />
        </EmptyState>
      )}
    </ModalScreen>
  );
}
