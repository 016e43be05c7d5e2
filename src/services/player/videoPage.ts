import type { MediaEvent, MediaSource } from '../../platform/audioPlayer';

export type VideoCommand =
  | { type: 'load'; source: MediaSource }
  | { type: 'play' | 'pause' }
  | { type: 'seekTo'; positionSec: number }
  | { type: 'setRate'; rate: number };

export type VideoPageMessage = MediaEvent | { type: 'ready' };

/**
 * A constant: titles and URLs reach the page only as JSON messages, and are assigned to DOM
 * properties, so no content is ever parsed as HTML. The system's own controls provide seeking
 * and full screen.
 */
export const VIDEO_PAGE_HTML = `<!doctype html>
<html lang="fr">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>
  html, body { height: 100%; margin: 0; overflow: hidden; background: #000; }
  video { display: block; width: 100%; height: 100%; }
</style>
</head>
<body>
<video controls playsinline controlslist="nodownload noplaybackrate" disablepictureinpicture></video>
<script>
  const video = document.querySelector('video');
  const send = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));

  function play() {
    video.play().catch((error) => {
      if (error.name === 'NotAllowedError') send({ type: 'paused' });
    });
  }

  function sendProgress() {
    send({ type: 'progress', positionSec: video.currentTime, durationSec: video.duration || 0 });
  }

  const commands = {
    load({ source }) {
      document.title = source.title;
      video.setAttribute('aria-label', source.title);
      video.onloadedmetadata = () => { video.currentTime = source.positionSec; };
      video.defaultPlaybackRate = source.rate;
      video.src = source.uri;
      play();
    },
    play,
    pause() { video.pause(); },
    seekTo({ positionSec }) { video.currentTime = positionSec; },
    setRate({ rate }) { video.playbackRate = rate; },
  };

  video.onwaiting = () => send({ type: 'buffering' });
  video.onplaying = () => send({ type: 'playing' });
  video.onpause = () => video.ended || video.error || send({ type: 'paused' });
  video.onended = () => send({ type: 'ended' });
  video.onerror = () => send({ type: 'failed' });
  video.ontimeupdate = sendProgress;
  video.onseeked = () => send({ type: 'seeked', positionSec: video.currentTime });
  document.onvisibilitychange = () => document.hidden && video.pause();

  // Android dispatches the event on the document without bubbling; capturing receives it too.
  window.addEventListener('message', (event) => {
    // The app's messages have no source window.
    if (event.source) return;
    const command = JSON.parse(event.data);
    commands[command.type](command);
  }, true);
  send({ type: 'ready' });
</script>
</body>
</html>`;
