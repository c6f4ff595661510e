import type { Context } from "../../src/context.js";
import { subscriptions } from "../../src/db/schema/billing.js";
import { createYouTubeClient } from "../../src/ingestion/youtube-client.js";
import type { JobDependencies } from "../../src/jobs.js";
import { getDemoPath } from "../demo-data.js";
import type { ServerUrls } from "../network.js";
import { createFakeStore, type FakeStore } from "./fake-store.js";
import { startMailbox, type Mailbox, type MailboxMessage } from "./mailbox.js";
import { createPriceList, type PriceList } from "./price-list.js";
import { createPushOutbox, type PushOutbox } from "./push-outbox.js";
import { createVideoLibrary, type VideoLibrary } from "./video-library.js";

/** The outside services of a development server. */
export interface StandIns extends JobDependencies {
  urls: ServerUrls;
  mailbox: Mailbox;
  priceList: PriceList;
  videoLibrary: VideoLibrary;
  pushSender: PushOutbox;
  receiptVerifier: FakeStore;
}

export async function createStandIns(
  { db, clock }: Context,
  urls: ServerUrls,
  onMail: (message: MailboxMessage) => void,
): Promise<StandIns> {
  const storedSubscriptions = await db
    .select({ purchaseId: subscriptions.purchaseId, expiresAt: subscriptions.expiresAt })
    .from(subscriptions);
  return {
    urls,
    mailbox: await startMailbox(onMail),
    priceList: createPriceList(),
    videoLibrary: createVideoLibrary(urls.publicUrl, clock),
    platform: createYouTubeClient({ apiKey: "development", apiUrl: `${urls.loopbackUrl}/youtube` }),
    captionsDirectory: getDemoPath("captions"),
    pushSender: createPushOutbox(),
    receiptVerifier: createFakeStore(storedSubscriptions),
  };
}
