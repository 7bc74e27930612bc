import { Flex } from 'antd';
import type { ReactElement } from 'react';

// The icons that the phone app bundles, and so the only ones that content may name.
import bodies from '../../../mobile/src/components/emoji.generated.json';

const BODY_BY_NAME: Record<string, string> = bodies;

export const EMOJI_NAMES = Object.keys(BODY_BY_NAME);

export function Emoji({ name, label = '' }: { name: string; label?: string }): ReactElement {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${BODY_BY_NAME[name]}</svg>`;
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img className="emoji" src={source} alt={label} width={26} height={26} />;
}

export function EmojiTitle({ icon, title }: { icon: string; title: string }): ReactElement {
  return (
    <Flex align="center" gap={10}>
      <Emoji name={icon} />
      <strong>{title}</strong>
    </Flex>
  );
}
