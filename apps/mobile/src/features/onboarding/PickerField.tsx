import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Emoji, type EmojiName } from '@/components/Emoji';
import { Icon } from '@/components/Icon';
import { TouchablePanel } from '@/components/Panel';
import { Row } from '@/components/Stack';

interface PickerFieldProps {
  emoji: EmojiName;
  text: string;
  renderPicker: (onClose: () => void) => ReactElement;
}

/** Shows a date or a time in large type, and opens its picker. */
export function PickerField({ emoji, text, renderPicker }: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TouchablePanel onPress={() => setIsOpen(true)}>
        <Row gap="md">
          <Emoji name={emoji} size={40} />
          <AppText variant="title" style={{ flex: 1 }}>
            {text}
          </AppText>
          <Icon name="chevron-down" />
        </Row>
      </TouchablePanel>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}
