import { Button, type ButtonProps, Popconfirm } from 'antd';
import type { ReactElement } from 'react';

interface ConfirmButtonProps extends ButtonProps {
  question: string;
  consequence: string;
  onConfirm: () => void;
}

export function ConfirmButton({
  question,
  consequence,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  return (
    <Popconfirm
      title={question}
      description={consequence}
      okText="Evet"
      cancelText="Vazgeç"
      okButtonProps={{ danger: buttonProps.danger }}
      placement="topRight"
      destroyOnHidden
      onConfirm={onConfirm}
    >
      <Button {...buttonProps} />
    </Popconfirm>
  );
}
