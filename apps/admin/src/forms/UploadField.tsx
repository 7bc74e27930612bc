import { UploadOutlined } from '@ant-design/icons';
import { useMutation } from '@tanstack/react-query';
import { Button, Flex, Upload } from 'antd';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@admin/api/types';
import { getMaxMegabytes, uploadFile } from '@admin/api/upload';
import { ProgressBar } from '@admin/components/ProgressBar';

import { Field } from './Field';
import { useField, useForm } from './formState';

export const UPLOAD_KEY = ['upload'];

const MEDIA_TYPES = {
  image: { label: 'Resim', accept: '.jpg,.jpeg,.png,.webp', formats: 'JPEG, PNG ya da WebP' },
  audio: { label: 'Ses dosyası', accept: '.mp3,.m4a', formats: 'MP3 ya da M4A' },
  video: { label: 'Video', accept: '.mp4', formats: 'Dikey MP4 (H.264)' },
};

interface UploadFieldProps {
  type: keyof typeof MEDIA_TYPES;
  isOptional?: boolean;
  hasPreview?: boolean;
}

/** Sets the record's `<type>Url`, and the duration and poster that the server found. */
export function UploadField({
  type,
  isOptional,
  hasPreview = true,
}: UploadFieldProps): ReactElement {
  const { label, accept, formats } = MEDIA_TYPES[type];
  const path = [`${type}Url`];
  const uploadPath = `/api/uploads/${type}` as const;
  const { setValue, setErrors } = useForm();
  const [url, setUrl] = useField<string>(path);
  const [percent, setPercent] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationKey: UPLOAD_KEY,
    mutationFn: (file: File) => uploadFile<Schemas['UploadedMedia']>(uploadPath, file, setPercent),
    onSuccess: (media) => {
      setUrl(media.url);
      if (media.durationSec) setValue(['durationSec'], media.durationSec);
      if (media.posterUrl) setValue(['posterUrl'], media.posterUrl);
    },
    onError: ({ message }) => setErrors([{ path, message }]),
  });
  const startUpload = (file: File): false => {
    mutate(file);
    return false;
  };

  return (
    <Field
      path={path}
      label={label}
      isOptional={isOptional}
      hint={`${formats}, en çok ${getMaxMegabytes(uploadPath)} MB.`}
    >
      {({ id }) => (
        <Flex vertical align="start" gap={8}>
          {url && hasPreview && <MediaPreview type={type} url={url} />}
          <Flex gap={8}>
            <Upload id={id} accept={accept} showUploadList={false} beforeUpload={startUpload}>
              <Button icon={<UploadOutlined />} loading={isPending}>
                {url ? 'Dosyayı değiştir' : 'Dosya seç'}
              </Button>
            </Upload>
            {url && isOptional && <Button onClick={() => setUrl(null)}>Çıkar</Button>}
          </Flex>
          {isPending && <ProgressBar label="Yükleniyor" percent={percent} />}
        </Flex>
      )}
    </Field>
  );
}

function MediaPreview({
  type,
  url,
}: {
  type: UploadFieldProps['type'];
  url: string;
}): ReactElement {
  const [posterUrl] = useField<string>(['posterUrl']);
  if (type === 'image') return <img className="media-preview" src={url} alt="Yüklenen resim" />;
  if (type === 'video')
    return <video className="media-preview" src={url} poster={posterUrl ?? undefined} controls />;
  return <audio src={url} controls />;
}
