/// <reference types="jest" />
import type { ApiSchemas, ContentPage } from '@/api/types';
import type { Runtime } from '@/runtime/createRuntime';

import { FakeAudioPlayer } from '../dev/FakeAudioPlayer';
import { FakeMediaCache } from '../dev/FakeMediaCache';

import { createTestRuntime } from './createTestRuntime';

export function buildSong(id: string, sortIndex = 0): ApiSchemas['Song'] {
  return {
    id,
    subjectId: 'history',
    title: `Title of ${id}`,
    audioUrl: `/media/${id}.mp3`,
    durationSec: 90,
    lyrics: [{ startMs: 5000, text: 'First line' }],
    sortIndex,
  };
}

export interface MediaTestRuntime {
  runtime: Runtime;
  audioPlayer: FakeAudioPlayer;
  downloadFile: jest.SpiedFunction<FakeMediaCache['downloadFile']>;
}

/** Creates a runtime whose downloads succeed without a server, each with 1,000 bytes. */
export async function createMediaTestRuntime(
  content: Partial<ContentPage> = {},
): Promise<MediaTestRuntime> {
  const audioPlayer = new FakeAudioPlayer();
  const mediaCache = new FakeMediaCache();
  const downloadFile = jest
    .spyOn(mediaCache, 'downloadFile')
    .mockImplementation(async ({ name }) => ({ name, uri: `file:///${name}`, byteCount: 1000 }));
  const runtime = await createTestRuntime(content, { audioPlayer, mediaCache });
  return { runtime, audioPlayer, downloadFile };
}
