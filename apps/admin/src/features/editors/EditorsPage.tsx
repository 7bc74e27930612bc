import { PlusOutlined } from '@ant-design/icons';
import { useQuery } from '@tanstack/react-query';
import { App, Button, Flex, Modal, Table, Tag } from 'antd';
import { type ReactElement, useState } from 'react';

import { api, getData } from '@admin/api/client';
import type { Schemas } from '@admin/api/types';
import { ConfirmButton } from '@admin/components/ConfirmButton';
import { QueryError } from '@admin/components/Message';
import { Page } from '@admin/components/Page';
import { useAction } from '@admin/components/useAction';
import { useSession } from '@admin/features/access/session';
import { ApiForm } from '@admin/forms/ApiForm';
import { useFormState } from '@admin/forms/formState';
import { EmailField } from '@admin/forms/inputs';
import { SchemaFields } from '@admin/forms/SchemaFields';

type Editor = Schemas['Editor'];

function InvitationModal({ onClose }: { onClose: () => void }): ReactElement {
  const form = useFormState({});
  const { message } = App.useApp();
  const invite = async (body: Schemas['Invitation']): Promise<void> => {
    await getData(api.POST('/api/editors', { body }));
    void message.success('Davet gönderildi.');
    onClose();
  };
  return (
    <Modal
      open
      title="Editör davet et"
      centered
      footer={null}
      mask={{ closable: false }}
      onCancel={onClose}
    >
      <ApiForm form={form} submitLabel="Davet gönder" onSubmit={invite} onCancel={onClose}>
        <SchemaFields of="Invitation" names={['name']} />
        <EmailField />
      </ApiForm>
    </Modal>
  );
}

function EditorStatus({ editor }: { editor: Editor }): ReactElement {
  if (!editor.isActive) return <Tag color="error">Erişimi kapalı</Tag>;
  return editor.hasPassword ? (
    <Tag color="success">Etkin</Tag>
  ) : (
    <Tag color="warning">Davet edildi</Tag>
  );
}

function EditorActions({ editor }: { editor: Editor }): ReactElement {
  const currentEditor = useSession().data;
  const sendLink = useAction(async () => {
    await getData(api.POST('/api/password-resets', { body: { email: editor.email } }));
    return `Bağlantı ${editor.email} adresine gönderildi.`;
  });
  const setActive = useAction(async (isActive: boolean) => {
    const params = { path: { editor_id: editor.id } };
    await getData(api.PATCH('/api/editors/{editor_id}', { params, body: { isActive } }));
    return isActive ? 'Erişim açıldı.' : 'Erişim kapatıldı.';
  });
  const buttonProps = { type: 'link', size: 'small' } as const;
  if (!editor.isActive) {
    return (
      <Button {...buttonProps} onClick={() => setActive.mutate(true)}>
        Erişimi aç
      </Button>
    );
  }
  return (
    <Flex justify="end">
      <Button {...buttonProps} disabled={sendLink.isPending} onClick={() => sendLink.mutate()}>
        {editor.hasPassword ? 'Parola bağlantısı gönder' : 'Daveti yinele'}
      </Button>
      {editor.id !== currentEditor?.id && (
        <ConfirmButton
          {...buttonProps}
          danger
          question="Erişim kapatılsın mı?"
          consequence="Açık oturumları hemen sona erer."
          onConfirm={() => setActive.mutate(false)}
        >
          Erişimi kapat
        </ConfirmButton>
      )}
    </Flex>
  );
}

export function EditorsPage(): ReactElement {
  const editors = useQuery({
    queryKey: ['editors'],
    queryFn: () => getData(api.GET('/api/editors')),
  });
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Page
      title="Editörler"
      description="Her editör bütün içeriği düzenleyebilir. Adayların kayıtlarını hiçbiri göremez."
      actions={
        <Button
          type="primary"
          icon={<PlusOutlined aria-hidden />}
          onClick={() => setIsInviting(true)}
        >
          Editör davet et
        </Button>
      }
    >
      <QueryError query={editors} />
      <Table<Editor>
        className="panel"
        rowKey="id"
        dataSource={editors.data}
        loading={editors.isPending}
        pagination={false}
        scroll={{ x: 720 }}
        columns={[
          { title: 'Ad soyad', render: (_, { name }) => <strong>{name}</strong> },
          { title: 'E-posta', dataIndex: 'email' },
          { title: 'Durum', render: (_, editor) => <EditorStatus editor={editor} /> },
          {
            title: 'İşlemler',
            align: 'right',
            render: (_, editor) => <EditorActions editor={editor} />,
          },
        ]}
      />
      {isInviting && <InvitationModal onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
