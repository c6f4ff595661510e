import { Router, urlencoded, type Request, type Response } from "express";
import { z } from "zod";
import { deleteAccount } from "../account/users.js";
import type { CodeRequest, EmailCodeService } from "../auth/email-codes.js";
import { emailSchema } from "../auth/schemas.js";
import type { Context } from "../context.js";
import { AppError, type ErrorCode } from "../errors.js";
import { getClientAddress } from "../http/rate-limit.js";
import type { PageRenderer } from "./page-renderer.js";

const MAX_FORM_SIZE = "4kb";

interface FormError {
  status: number;
  message: string;
}

const SERVER_ERROR: FormError = {
  status: 503,
  message: "Something went wrong on our side. Please try again in a few minutes.",
};

const FORM_ERROR_BY_CODE: Partial<Record<ErrorCode, FormError>> = {
  invalid_request: { status: 400, message: "Enter a valid email address" },
  invalid_code: { status: 400, message: "Code not valid" },
  rate_limited: { status: 429, message: "Too many requests. Please try again in an hour." },
};

/** The fields as typed, so that a refused form can show them again. */
const formSchema = z
  .object({ email: z.string().default(""), code: z.string().trim().default("") })
  .catch({ email: "", code: "" });

function buildCodeRequest(request: Request, typedEmail: string): CodeRequest {
  const email = emailSchema.safeParse(typedEmail).data;
  if (!email) throw new AppError("invalid_request", "body.email: not an e-mail address");
  return { email, purpose: "delete_account", clientAddress: getClientAddress(request) };
}

/** Serves the forms that delete an account without the app, which Google Play requires. */
export function createDeletionRouter(
  { db, logger }: Context,
  codeService: EmailCodeService,
  renderPage: PageRenderer,
): Router {
  function sendFormError(
    response: Response,
    pageName: string,
    email: string,
    error: unknown,
  ): void {
    const formError = error instanceof AppError ? FORM_ERROR_BY_CODE[error.code] : undefined;
    if (!formError) logger.error({ error }, "account deletion form failed");
    const { status, message } = formError ?? SERVER_ERROR;
    response.status(status).send(renderPage(pageName, { email, errorMessage: message }));
  }

  const router = Router();
  router.use(urlencoded({ limit: MAX_FORM_SIZE }));
  router.get("/", (_request, response) => {
    response.send(renderPage("deletion-request"));
  });
  router.post("/", async (request, response) => {
    const { email } = formSchema.parse(request.body);
    try {
      await codeService.sendCode(buildCodeRequest(request, email));
      response.send(renderPage("deletion-code", { email }));
    } catch (error) {
      sendFormError(response, "deletion-request", email, error);
    }
  });
  // A browser that restores the tab from its history requests this path without the form's data.
  router.get("/confirm", (request, response) => {
    response.redirect(request.baseUrl);
  });
  router.post("/confirm", async (request, response) => {
    const { email, code } = formSchema.parse(request.body);
    try {
      const codeRequest = buildCodeRequest(request, email);
      await codeService.consumeCode(codeRequest, code);
      const wasDeleted = await deleteAccount(db, codeRequest.email);
      response.send(renderPage("deletion-result", { email, wasDeleted }));
    } catch (error) {
      sendFormError(response, "deletion-code", email, error);
    }
  });
  return router;
}
