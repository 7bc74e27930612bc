import axios, { type AxiosError } from 'axios';

import { ApiError, BASE_URL, CSRF_HEADERS } from './client';
import { paths } from './openapi.generated.json';
import type { Schemas } from './types';

const MEGABYTE = 1024 * 1024;

type UploadPath = `/api/uploads/${'image' | 'audio' | 'video'}` | '/api/imports';

export function getMaxMegabytes(path: UploadPath): number {
  const { schema } = paths[path].post.requestBody.content['multipart/form-data'];
  return schema.properties.file.maxLength / MEGABYTE;
}

/** Uses axios, because `fetch` reports no upload progress. */
export async function uploadFile<Result>(
  path: UploadPath,
  file: File,
  onProgress: (percent: number) => void,
  params?: object,
): Promise<Result> {
  const maxMegabytes = getMaxMegabytes(path);
  if (file.size > maxMegabytes * MEGABYTE) {
    throw new ApiError(413, { detail: `Dosya en çok ${maxMegabytes} MB olabilir.` });
  }
  onProgress(0);
  const response = await axios
    .postForm<Result>(
      `${BASE_URL}${path}`,
      { file },
      {
        params,
        headers: CSRF_HEADERS,
        onUploadProgress: ({ progress = 0 }) => onProgress(Math.round(progress * 100)),
      },
    )
    .catch((error: AxiosError<Schemas['EditorErrorResponse']>) => {
      throw new ApiError(error.response?.status, error.response?.data);
    });
  return response.data;
}
