import type { AudioPlayer, AudioSource, AudioStatus } from '@/services/types';

/** Makes no sound. A test calls `emitStatus` for what a real player would report. */
export class FakeAudioPlayer implements AudioPlayer {
  source: AudioSource | null = null;
  isPlaying = false;
  positionMs = 0;
  private listener?: (status: AudioStatus) => void;

  load(source: AudioSource): void {
    this.source = source;
    this.positionMs = 0;
  }

  async play(): Promise<void> {
    this.isPlaying = true;
  }

  pause(): void {
    this.isPlaying = false;
  }

  stop(): void {
    this.isPlaying = false;
    this.source = null;
  }

  async seekTo(positionMs: number): Promise<void> {
    this.positionMs = positionMs;
  }

  setLooping(isLooping: boolean): void {
    this.source = this.source && { ...this.source, isLooping };
  }

  setStatusListener(listener: (status: AudioStatus) => void): void {
    this.listener = listener;
  }

  emitStatus(state: AudioStatus['state'], positionMs = this.positionMs): void {
    this.positionMs = positionMs;
    this.listener?.({ state, positionMs });
  }
}
