/** Runs in the player page. It records the page's calls in `window.standInPlayer`. */
function installIframeApi() {
  class Player {
    constructor(_elementId, { videoId, playerVars, events }) {
      Object.assign(this, { videoId, events, currentSec: playerVars.start, isPlaying: false });
      window.standInPlayer = this;
      setTimeout(() => events.onReady({ target: this }));
    }

    seekTo(timestampSec) {
      this.currentSec = timestampSec;
    }

    playVideo() {
      this.isPlaying = true;
    }

    pauseVideo() {
      this.isPlaying = false;
    }
  }

  window.YT = { Player };
  window.onYouTubeIframeAPIReady();
}

export async function serveIframeApi(page) {
  await page.route("https://www.youtube.com/iframe_api", (route) =>
    route.fulfill({ contentType: "text/javascript", body: `(${installIframeApi})()` }),
  );
}

export function readPlayer(page) {
  return page.locator("iframe").evaluate(({ contentWindow }) => {
    const { videoId, currentSec, isPlaying } = contentWindow.standInPlayer ?? {};
    return { videoId, currentSec, isPlaying };
  });
}

export function emitPlayerError(page, errorCode) {
  return page.locator("iframe").evaluate(({ contentWindow }, data) => {
    contentWindow.standInPlayer.events.onError({ data });
  }, errorCode);
}
