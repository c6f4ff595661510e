import express, { Router, type RequestHandler } from "express";
import { xFrameOptions } from "helmet";
import { z } from "zod";
import type { Context } from "../../src/context.js";
import { creators } from "../../src/db/schema/videos.js";
import { AppError } from "../../src/errors.js";
import { idSchema } from "../../src/http/schemas.js";
import { demoLogins } from "../demo-data.js";
import { compilePage } from "../pages.js";
import type { SerialQueue } from "../serial-queue.js";
import type { StandIns } from "../stand-ins/create-stand-ins.js";
import { listStoredProducts } from "../stored-products.js";
import { changePrice, expireSubscriptions, publishVideo } from "./actions.js";
import { requireLocalClient } from "./local-access.js";

const MAX_LISTED_MESSAGE_COUNT = 8;

/** A positive amount with up to two decimals, e.g. "18" or "17.90". */
const PRICE_PATTERN = /^(?=.*[1-9])\d{1,5}(\.\d{1,2})?$/;

const priceSchema = z
  .union([z.string(), z.number().transform(String)])
  .pipe(z.string().regex(PRICE_PATTERN, "must be a positive amount, e.g. 18.00"));

const priceChangeSchema = z.object({ productId: idSchema, price: priceSchema });
const newVideoSchema = z.object({ creatorId: idSchema });
const expirySchema = z.object({ email: z.email().toLowerCase() });

const renderConsolePage = compilePage("console");

async function loadPageData({ db }: Context, standIns: StandIns): Promise<object> {
  const products = await listStoredProducts(db);
  return {
    logins: demoLogins,
    mailMessages: standIns.mailbox.listMessages().slice(0, MAX_LISTED_MESSAGE_COUNT),
    pushMessages: standIns.pushSender.listSentMessages().slice(0, MAX_LISTED_MESSAGE_COUNT),
    products: products.filter(({ priceStatus }) => priceStatus === "current"),
    creators: await db.select().from(creators).orderBy(creators.name),
  };
}

export function createConsoleRouter(
  context: Context,
  standIns: StandIns,
  queue: SerialQueue,
): Router {
  function handleAction<Body>(
    bodySchema: z.ZodType<Body>,
    action: (body: Body) => Promise<object | void>,
  ): RequestHandler {
    return async (request, response) => {
      const body = bodySchema.safeParse(request.body);
      if (!body.success) throw new AppError("invalid_request", z.prettifyError(body.error));
      const result = await queue.run(() => action(body.data));
      response.json(result ?? {});
    };
  }

  const router = Router();
  router.use(requireLocalClient, xFrameOptions(), express.json());
  router.get("/", async (_request, response) => {
    response.send(renderConsolePage(await loadPageData(context, standIns)));
  });
  router.get("/mailbox", (request, response) => {
    const { to } = request.query;
    const messages = standIns.mailbox.listMessages().filter((message) => !to || message.to === to);
    response.json({ messages });
  });
  router.post(
    "/prices",
    handleAction(priceChangeSchema, (body) => changePrice(context, standIns, body)),
  );
  router.post(
    "/videos",
    handleAction(newVideoSchema, (body) => publishVideo(context, standIns, body.creatorId)),
  );
  router.post(
    "/subscriptions/expire",
    handleAction(expirySchema, (body) => expireSubscriptions(context, standIns, body.email)),
  );
  return router;
}
