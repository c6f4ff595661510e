import type { codePurposeEnum } from "../db/schema/auth.js";
import { renderTemplate } from "../pages/templates.js";
import type { MailMessage } from "./mailer.js";

export type CodePurpose = (typeof codePurposeEnum.enumValues)[number];

interface CodeMessageInput {
  email: string;
  purpose: CodePurpose;
  code: string;
  lifetimeMinutes: number;
}

const TEXT_BY_PURPOSE = {
  sign_in: {
    codeName: "sign-in code",
    instruction: "Enter this code in the Dewly app to sign in.",
    notice: "Didn’t ask for it? You can ignore this email. No one can sign in without the code.",
  },
  delete_account: {
    codeName: "account deletion code",
    instruction: "Enter this code on the deletion page to permanently delete your Dewly account.",
    notice: "Didn’t ask for it? You can ignore this email. Nothing is deleted without the code.",
  },
};

export function buildCodeMessage(input: CodeMessageInput): MailMessage {
  const { email, purpose, code, lifetimeMinutes } = input;
  const { codeName, instruction, notice } = TEXT_BY_PURPOSE[purpose];
  const validity = `It works once and expires in ${lifetimeMinutes} minutes. Don’t share it with anyone.`;
  return {
    to: email,
    subject: `${code} is your Dewly ${codeName}`,
    text: [instruction, code, validity, notice].join("\n\n"),
    html: renderTemplate("mail", "code", { codeName, instruction, code, validity, notice }),
  };
}
