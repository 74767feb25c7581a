import { EventEmitter } from 'node:events';

/** expo-video's player as a phone has it, running on Jest's fake clock. */
export class FakePlayer {
  status = 'loading';
  duration = 0;
  playbackRate = 1;
  bufferedPosition = 0;

  events = new EventEmitter();
  isPlaying = false;
  anchor = { positionSec: 0, at: 0 };

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  get currentTime() {
    const playedSec = this.isPlaying ? (performance.now() - this.anchor.at) / 1000 : 0;
    return Math.min(this.duration, this.anchor.positionSec + playedSec);
  }

  set currentTime(positionSec) {
    this.anchor = { positionSec, at: performance.now() };
  }

  setPlaying(isPlaying) {
    if (isPlaying === this.isPlaying) return;
    this.anchor = { positionSec: this.currentTime, at: performance.now() };
    this.isPlaying = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }

  setStatus(status) {
    this.status = status;
    this.events.emit('statusChange', { status });
  }

  play = () => this.setPlaying(true);

  pause = () => this.setPlaying(false);

  load(durationSec) {
    this.duration = durationSec;
    this.setStatus('readyToPlay');
  }

  runDry() {
    this.setStatus('loading');
    this.setPlaying(false);
  }
}
