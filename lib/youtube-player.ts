export type PlaybackFailure = "removed" | "embedding_refused" | "load_failed";

/** The IFrame player's error codes. Any other failure may be transient. */
const FAILURE_BY_ERROR_CODE: Record<string, PlaybackFailure> = {
  100: "removed",
  101: "embedding_refused",
  150: "embedding_refused",
  152: "embedding_refused",
  153: "embedding_refused",
};

export const PAUSE_SCRIPT = "pausePlayback(); true;";

export function createSeekScript(timestampSec: number): string {
  return `playFrom(${timestampSec}); true;`;
}

/** Classifies a message from the player page, which posts only error codes. */
export function toPlaybackFailure(message: string): PlaybackFailure {
  return FAILURE_BY_ERROR_CODE[message] ?? "load_failed";
}

export function createWatchUrl(watchUrl: string, timestampSec: number): string {
  const url = new URL(watchUrl);
  if (timestampSec > 0) url.searchParams.set("t", `${timestampSec}s`);
  return url.href;
}

/** Builds the page that hosts YouTube's IFrame player. Commands wait until the player is ready. */
export function createPlayerPage(videoId: string, startSec: number): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="referrer" content="strict-origin-when-cross-origin">
  <title>YouTube player</title>
  <style>html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: black; }</style>
</head>
<body>
  <div id="player"></div>
  <script>
    let readyPlayer = null;
    let pendingCommand = (player) => player.playVideo();

    function runCommand(command) {
      if (readyPlayer) command(readyPlayer);
      else pendingCommand = command;
    }

    function playFrom(timestampSec) {
      runCommand((player) => {
        player.seekTo(timestampSec, true);
        player.playVideo();
      });
    }

    function pausePlayback() {
      runCommand((player) => player.pauseVideo());
    }

    function postErrorCode(code) {
      window.ReactNativeWebView.postMessage(String(code));
    }

    function onYouTubeIframeAPIReady() {
      new YT.Player("player", {
        videoId: "${encodeURIComponent(videoId)}",
        playerVars: { start: ${startSec}, playsinline: 1, rel: 0, origin: window.origin },
        events: {
          onReady(event) {
            readyPlayer = event.target;
            runCommand(pendingCommand);
          },
          onError: (event) => postErrorCode(event.data),
        },
      });
    }
  </script>
  <script src="https://www.youtube.com/iframe_api" onerror="postErrorCode('script')"></script>
</body>
</html>`;
}
