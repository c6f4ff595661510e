import cors from "cors";
import express, { Router } from "express";
import { getDemoPath } from "../demo-data.js";
import { createYouTubeStandIn } from "../youtube-stand-in.js";
import type { StandIns } from "./create-stand-ins.js";
import { createRetailerRouter } from "./retailer-router.js";

/** Serves what the video platform, the retailers and the push services serve in production. */
export function createStandInRouter({
  urls,
  videoLibrary,
  priceList,
  pushSender,
}: StandIns): Router {
  const router = Router();
  router.use(["/media", "/push"], cors());
  router.use("/media", express.static(getDemoPath("media"), { maxAge: "1h" }));
  router.use(
    "/youtube",
    createYouTubeStandIn(() => videoLibrary.channels),
  );
  router.use(createRetailerRouter(priceList, urls.publicUrl));
  router.get("/push/:token", (request, response) => {
    response.set("Cache-Control", "no-store");
    response.json({ messages: pushSender.takeMessages(request.params.token) });
  });
  return router;
}
