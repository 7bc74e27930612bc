import { Button, Flex, Form, Input, InputNumber } from 'antd';
import { clsx } from 'clsx';
import { type ReactElement, useEffect, useId, useRef, useState } from 'react';

import { OwnError } from '@admin/forms/Field';
import { useField, useForm } from '@admin/forms/formState';
import { FieldGroup } from '@admin/forms/ListField';

import { type DraftLine, retimeLines } from './retimeLines';

const PATH = ['lyrics'];
const REPLAY_LEAD_MS = 3000;

export function LyricsText(): ReactElement {
  const id = useId();
  const [lines, setLines] = useField<DraftLine[]>(PATH);
  // The draft keeps the blank lines and spaces that the lyrics drop, while the field has focus.
  const [draft, setDraft] = useState<string>();
  return (
    <Form.Item label="Sözler" htmlFor={id}>
      <Input.TextArea
        id={id}
        rows={7}
        placeholder="Her dizeyi ayrı bir satıra yazın."
        value={draft ?? lines?.map((line) => line.text).join('\n')}
        onBlur={() => setDraft(undefined)}
        onChange={({ target }) => {
          setDraft(target.value);
          setLines(retimeLines(lines ?? [], target.value));
        }}
      />
    </Form.Item>
  );
}

/** The editor plays the song and taps as each line starts. */
export function LyricsTiming(): ReactElement {
  const { setValue } = useForm();
  const [audioUrl] = useField<string>(['audioUrl']);
  const lines = useField<DraftLine[]>(PATH)[0] ?? [];
  const audioRef = useRef<HTMLAudioElement>(null);
  const nextLineRef = useRef<HTMLLIElement>(null);
  const [positionMs, setPositionMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const nextIndex = lines.findIndex((line) => line.startMs === null);
  const timedCount = nextIndex === -1 ? lines.length : nextIndex;
  const playingIndex = lines.findLastIndex(
    ({ startMs }) => startMs !== null && startMs <= positionMs,
  );
  useEffect(() => {
    if (isPlaying) nextLineRef.current?.scrollIntoView({ block: 'nearest' });
  }, [isPlaying, nextIndex]);

  const setStart = (index: number, seconds: number | null): void =>
    setValue([...PATH, index, 'startMs'], seconds === null ? null : Math.round(seconds * 1000));
  const seekTo = (milliseconds: number): void => {
    if (audioRef.current) audioRef.current.currentTime = Math.max(0, milliseconds) / 1000;
  };
  const tap = (): void => {
    if (isPlaying && audioRef.current) setStart(nextIndex, audioRef.current.currentTime);
    else void audioRef.current?.play();
  };
  const undoTap = (): void => {
    seekTo((lines[timedCount - 1]?.startMs ?? 0) - REPLAY_LEAD_MS);
    setStart(timedCount - 1, null);
  };
  const clearTimes = (): void => {
    seekTo(0);
    setValue(
      PATH,
      lines.map((line) => ({ ...line, startMs: null })),
    );
  };

  const hint = audioUrl
    ? 'Şarkıyı çalın, her dize başlarken yeşil düğmeye basın. Boşluk tuşu da olur.'
    : 'Önce ses dosyasını yükleyin ve sözleri yazın.';
  return (
    <FieldGroup path={PATH} label="Sözlerin zamanlaması" hint={hint}>
      {audioUrl && (
        <Flex vertical gap={10} className="lyric-timing">
          <audio
            key={audioUrl}
            ref={audioRef}
            src={audioUrl}
            controls
            onTimeUpdate={(event) => setPositionMs(event.currentTarget.currentTime * 1000)}
            onLoadStart={() => setIsPlaying(false)}
            onPlaying={() => setIsPlaying(true)}
            onPause={() => setIsPlaying(false)}
          />
          <Flex gap={8} wrap>
            <Button type="primary" className="grow" disabled={nextIndex === -1} onClick={tap}>
              {isPlaying ? 'Dize başladı' : 'Çal ve zamanla'}
            </Button>
            <Button disabled={timedCount === 0} onClick={undoTap}>
              Geri al
            </Button>
            <Button disabled={timedCount === 0} onClick={clearTimes}>
              Baştan zamanla
            </Button>
          </Flex>
          <ol className="lyric-lines">
            {lines.map(({ startMs, text }, index) => (
              <li
                key={index}
                ref={index === nextIndex ? nextLineRef : undefined}
                className={clsx('lyric-line', {
                  'lyric-line-playing': index === playingIndex,
                  'lyric-line-next': index === nextIndex,
                })}
              >
                <InputNumber
                  className="full-width"
                  aria-label={`${index + 1}. dizenin başlangıcı`}
                  size="small"
                  suffix="sn"
                  controls={false}
                  step={0.1}
                  decimalSeparator=","
                  value={startMs === null ? null : startMs / 1000}
                  onChange={(seconds) => setStart(index, seconds)}
                />
                <span className="user-text">{text}</span>
                <OwnError path={[...PATH, index, 'startMs']} />
                <OwnError path={[...PATH, index, 'text']} />
              </li>
            ))}
          </ol>
        </Flex>
      )}
    </FieldGroup>
  );
}
