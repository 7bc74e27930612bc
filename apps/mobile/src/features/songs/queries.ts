import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/runtime/useLocalQuery';

import { loadSongs, type Song } from './songList';

export function useSongs(): UseQueryResult<Song[]> {
  return useLocalQuery(['songs'], loadSongs);
}
