import { act, screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { createMention, createVideo } from "../support/factories";
import { fakePlayer } from "../support/fake-player";
import { pressControl, renderApp, setNetworkConnected } from "../support/render-app";

function renderVideo(values) {
  return renderApp({
    path: "videos/video-1?productId=product-1&startSec=252",
    replies: {
      "GET /videos/video-1": createVideo({ mentions: [createMention()], ...values }),
      "POST /mentions/mention-1/reports": {},
    },
  });
}

it("plays a stream from the mention once it has loaded", async () => {
  await renderVideo();

  act(() => fakePlayer.emitStatus("readyToPlay"));

  expect(fakePlayer.currentTime).toBe(252);
  expect(fakePlayer.play).toHaveBeenCalledTimes(1);
});

it("does not seek back after buffering", async () => {
  await renderVideo();
  act(() => fakePlayer.emitStatus("readyToPlay"));
  fakePlayer.currentTime = 300;

  act(() => fakePlayer.emitStatus("loading"));
  act(() => fakePlayer.emitStatus("readyToPlay"));

  expect(fakePlayer.currentTime).toBe(300);
});

it("starts the embedded player at the mention", async () => {
  await renderVideo({ playback: { type: "embed", videoId: "video-1", isEmbeddable: true } });

  expect(screen.getByLabelText("Video player").props.html).toContain("start: 252");
});

it("does not embed a video that forbids it", async () => {
  await renderVideo({ playback: { type: "embed", videoId: "video-1", isEmbeddable: false } });

  expect(screen.getByText("This video plays on YouTube only")).toBeVisible();
});

it("keeps the quote and date of a removed video", async () => {
  await renderVideo({ isAvailable: false });

  expect(screen.getByText("Video no longer available")).toBeVisible();
  expect(screen.getByText("“This is my third bottle.”")).toBeVisible();
  expect(screen.getByText("Jan 7")).toBeVisible();
});

it("needs a connection", async () => {
  await renderVideo();

  await setNetworkConnected(false);

  expect(screen.getByText("Needs connection")).toBeVisible();
});

it("keeps its position through a lost connection", async () => {
  await renderVideo();
  act(() => fakePlayer.emitStatus("readyToPlay"));
  fakePlayer.currentTime = 600;

  await setNetworkConnected(false);
  await setNetworkConnected(true);
  act(() => fakePlayer.emitStatus("readyToPlay"));

  expect(fakePlayer.currentTime).toBe(600);
});

it("pauses while a web page covers it", async () => {
  await renderVideo();
  act(() => fakePlayer.emitStatus("readyToPlay"));
  openBrowserAsync.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 200)));

  await pressControl("Open on video platform");

  expect(fakePlayer.pause).toHaveBeenCalledTimes(1);
});

it("quotes the disclosure", async () => {
  const sponsorship = {
    reason: "gifted_by_brand",
    source: "description",
    evidence: "gifted by Acme",
  };

  await renderVideo({ mentions: [createMention({ sponsorship })] });

  expect(screen.getByText("The description says “gifted by Acme”.")).toBeVisible();
});

it("flags a video whose sponsor is unrelated to its products", async () => {
  await renderVideo({ isSponsoredVideo: true });

  expect(screen.getByText("This video has a sponsor.")).toBeVisible();
});

it("opens the video platform at the mention", async () => {
  await renderVideo();

  await pressControl("Open on video platform");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://www.youtube.com/watch?v=video-1&t=252s");
});

it("reports the playing mention", async () => {
  const { api } = await renderVideo();

  await pressControl("Report this mention");
  await pressControl("Sponsorship not shown");

  expect(api.getRequests("POST /mentions/mention-1/reports")).toMatchObject([
    { body: { reason: "sponsorship_not_shown" } },
  ]);
});
